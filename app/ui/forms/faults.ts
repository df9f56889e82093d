import type {FormikState} from 'formik';
import {createContext, useContext, useEffect, useRef, useState} from 'react';
import type {ScrollView, View} from 'react-native';
import {GUTTER} from '../../theme';

/** Phone and browser both have this method, which the types leave out. */
type Scroller = ScrollView & {getInnerViewRef: () => View | null};

/** The fields of a form that show an error. */
export const FaultyFields = createContext<Set<View> | null>(null);

export const useFaultRef = (isFaulty: boolean) => {
  const faulty = useContext(FaultyFields);
  return (field: View | null) => {
    if (field && isFaulty) {
      faulty?.add(field);
      return () => void faulty?.delete(field);
    }
  };
};

/** After a Save that a field has stopped, brings the first such field into view. */
export const useScrollToFault = ({
  submitCount,
  isSubmitting,
}: FormikState<unknown>) => {
  const [faulty] = useState(() => new Set<View>());
  const page = useRef<Scroller>(null);

  useEffect(() => {
    const content = faulty.size > 0 && page.current?.getInnerViewRef();
    if (isSubmitting || !content) {
      return;
    }
    let firstY = Infinity;
    for (const field of faulty) {
      field.measureLayout(content, (_, y) => {
        firstY = Math.min(firstY, y);
        page.current?.scrollTo({y: Math.max(0, firstY - GUTTER)});
      });
    }
  }, [faulty, isSubmitting, submitCount]);

  return {faulty, page};
};
