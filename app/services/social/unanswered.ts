/** For a post that has yet to go up, and for one that was kept before posts had these. */
export const UNANSWERED = {
  cheers: 0,
  cheered: false,
  cheerers: [],
  comments: 0,
  commentsOff: false,
};
