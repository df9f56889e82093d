import {type FC, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {Draft} from './draft';
import {PartRow} from './PartRow';

interface PartListProps {
  draft: Draft;
  onChange: (draft: Draft) => void;
}

const sheet = StyleSheet.create({list: {flexGrow: 0, height: '30%'}});

export const PartList: FC<PartListProps> = ({draft, onChange}) => {
  const list = useRef<ScrollView>(null);
  const shownParts = useRef(draft.parts.length);

  const showNewMark = () => {
    if (draft.parts.length > shownParts.current) {
      list.current?.scrollToEnd();
    }
    shownParts.current = draft.parts.length;
  };

  return (
    <ScrollView ref={list} style={sheet.list} onContentSizeChange={showNewMark}>
      {draft.parts.map((_, index) => (
        <PartRow key={index} draft={draft} index={index} onChange={onChange} />
      ))}
    </ScrollView>
  );
};
