import {createContext} from 'react';

/** The zone in which `useFormat` shows times below it. With none, it is the phone's. */
export const TimeZone = createContext<string | undefined>(undefined);
