import {createContext, useContext} from 'react';

export const VisibleContext = createContext(true);

/** False while another screen or tab covers this one. Screens stay mounted there. */
export const useIsVisible = (): boolean => useContext(VisibleContext);
