import type {Post, PostUpload} from '@sailtrack/core/api/social';
import {assertConfirmed, failureOf, isGone} from '../../client';
import {fileExists} from '../../device/files';
import {photoKind} from '../../device/photoSource';
import type {SailEntry} from '../../store/sails';
import {store} from '../../store/store';
import {sailSubject, selectMySail} from '../library';
import {
  defineOutboxKind,
  type Delivery,
  keepPhoto,
  PRIVACY_SUBJECT,
} from '../outbox';
import {reloadShown} from './reload';

export type PostDraft = Pick<
  Post,
  'type' | 'text' | 'photoUrls' | 'sailId' | 'visibility'
>;

interface PostChange {
  id: string;
  /** `null` deletes the post. Its `photoUrls` may be paths of kept files. */
  draft: PostDraft | null;
  /** It edits a post, and changes who sees it. */
  changesAudience?: boolean;
  /** Of the post that it edits, which keeps its place. */
  createdAt?: string;
}

export const postSubject = (id: string) => `post:${id}`;

export const postTypeOf = ({
  eventId,
  racing,
  starts,
}: SailEntry): Post['type'] =>
  eventId || racing || starts.length > 0 ? 'race' : 'training';

/** For a post that went up, and lost its files, while it was being edited. */
const linksByPath = new Map<string, string>();

const upload = async (
  id: string,
  draft: PostDraft,
  {request, uploadPhoto, changedAt}: Delivery,
) => {
  const photoUrls: string[] = [];
  for (const source of draft.photoUrls) {
    const link =
      photoKind(source) === 'kept' ? await uploadPhoto(source) : source;
    linksByPath.set(source, link);
    photoUrls.push(link);
  }
  const body: PostUpload = {...draft, photoUrls, changedAt};
  const post = await request<Post>({method: 'PUT', url: `/posts/${id}`, body});
  assertConfirmed(post.id === id);
};

/** The post is deleted, or its sail is, so nothing is left to send. */
const isMoot = ({draft}: PostChange, error: unknown) =>
  failureOf(error).code === 'deleted' ||
  (isGone(error) &&
    (!draft ||
      (!!draft.sailId && !selectMySail(store.getState(), draft.sailId))));

export const postChanges = defineOutboxKind<PostChange>({
  name: 'post',
  subject: ({id}) => postSubject(id),
  waitsFor: ({draft}) => [
    ...(draft && draft.visibility !== 'private' ? [PRIVACY_SUBJECT] : []),
    ...(draft?.sailId ? [sailSubject(draft.sailId)] : []),
  ],
  merge: ({changesAudience}, newer) => ({
    ...newer,
    changesAudience: changesAudience || newer.changesAudience,
  }),
  privacyChange: ({draft, changesAudience}) =>
    !draft || changesAudience
      ? {type: draft ? 'postVisibility' : 'postDeletion'}
      : null,
  photos: ({draft}) =>
    draft?.photoUrls.filter(source => photoKind(source) === 'kept') ?? [],
  send: async (change, delivery) => {
    const {id, draft} = change;
    try {
      await (draft
        ? upload(id, draft, delivery)
        : delivery.request({method: 'DELETE', url: `/posts/${id}`}));
    } catch (error) {
      if (!isMoot(change, error)) {
        throw error;
      }
    }
    await reloadShown(delivery.account, 'Post');
  },
});

const lasting = async (source: string) => {
  if (photoKind(source) === 'picked') {
    return keepPhoto(source);
  }
  const link = photoKind(source) === 'kept' && linksByPath.get(source);
  return link && !(await fileExists(source)) ? link : source;
};

/** Makes or edits a post. It is on disk, photos too, when this resolves. */
export const savePost = async (id: string, draft: PostDraft, former?: Post) =>
  postChanges.enqueue({
    id,
    createdAt: former?.createdAt,
    changesAudience: former && former.visibility !== draft.visibility,
    draft: {
      ...draft,
      text: draft.text.trim(),
      photoUrls: await Promise.all(draft.photoUrls.map(lasting)),
    },
  });

export const deletePost = (id: string) =>
  postChanges.enqueue({id, draft: null});
