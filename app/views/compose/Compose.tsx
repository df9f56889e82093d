import type {Post} from '@sailtrack/core/api/social';
import {POST_TYPES} from '@sailtrack/core/limits';
import {narrowerOf} from '@sailtrack/core/privacy';
import {shiftEdits} from '@sailtrack/core/track';
import {type FC, useState} from 'react';
import {messages as postsMessages} from '../../components/posts/messages';
import {useSharing} from '../../components/sharing';
import {newId} from '../../helpers/id';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {editSail, useMySails} from '../../services/library';
import {postTypeOf, savePost} from '../../services/social';
import {ChoiceField} from '../../ui/forms/ChoiceField';
import {Form} from '../../ui/forms/Form';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {Text} from '../../ui/Text';
import {Audience} from './Audience';
import {messages} from './messages';
import {PhotosField} from './PhotosField';
import {SailField} from './SailField';
import {type ComposeValues, schema} from './values';

interface ComposeProps {
  /** To edit. */
  post?: Post;
  /** To start a new post with. */
  sailId?: string;
}

export const Compose: FC<ComposeProps> = ({post, sailId}) => {
  const text = useText();
  const {close} = useNavigation();
  const {sails} = useMySails();
  const sharing = useSharing('compose');
  const sailOf = (id?: string | null) => sails.find(sail => sail.id === id);
  useTopBar(text(messages[post ? 'title.edit' : 'title.new']));

  const [id] = useState(() => post?.id ?? newId());
  const [former] = useState(() =>
    narrowerOf(post?.visibility, sailOf(post?.sailId)?.visibility),
  );
  const [initialValues] = useState<ComposeValues>(() => {
    const sail = sailOf(sailId);
    return {
      type: post?.type ?? (sail ? postTypeOf(sail) : 'photo'),
      text: post?.text ?? '',
      photoUrls: post?.photoUrls ?? [],
      sailId: post?.sailId ?? sail?.id ?? null,
      visibility: narrowerOf(former, sail?.visibility),
    };
  });

  const submit = async (draft: ComposeValues) => {
    const {visibility} = draft;
    const sail = sailOf(draft.sailId);
    if (sail && visibility !== 'private') {
      await sharing.save({...sail, visibility, former: sail}, trim =>
        editSail(sail.id, {
          // A listed sail's times are on its track's own clock.
          ...shiftEdits({trim}, sail.clockShiftMs ?? 0),
          ...(sail.visibility === 'private' && {visibility}),
        }),
      );
    }
    await savePost(id, draft, post);
    await close();
  };

  return (
    <Form
      initialValues={initialValues}
      schema={schema}
      onSubmit={submit}
      submitLabel={post ? undefined : text(messages.submit)}>
      <Section>
        <ChoiceField
          name="type"
          label={text(messages.type)}
          choices={POST_TYPES.map(value => ({
            value,
            label: text(postsMessages[`type.${value}`]),
          }))}
        />
        <TextField
          multiline
          name="text"
          label={text(messages.text)}
          placeholder={text(messages['text.placeholder'])}
        />
        <PhotosField />
        <SailField former={former} />
      </Section>
      <Audience former={former} sharing={sharing} />
      <Section>
        <Text variant="caption">{text(messages.rules)}</Text>
      </Section>
    </Form>
  );
};
