import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { draftsAtom } from '../note-drafts';

export function DraftSection(): ReactNode {
  const navigation = useNavigation();
  const drafts = useAtomValue(draftsAtom);
  if (drafts.length === 0) return null;
  return (
    <Section>
      {drafts.map(({ input, original }) => (
        <ListRow
          key={input.id}
          icon={PencilLine}
          tone="neutral"
          title={input.title.trim() || 'Untitled note'}
          subtitle={original ? 'Draft · changes not saved yet' : 'Draft · not saved yet'}
          onPress={() => navigation.navigate('NoteEditor', { noteId: input.id })}
        />
      ))}
    </Section>
  );
}
