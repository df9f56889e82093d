import {type Account, ok} from './client';

/** Returns the boat's id. */
export const registerBoat = async (owner: Account, ...crew: Account[]) => {
  const {id} = await ok(
    owner.post('/boats', {
      name: 'Gaivota',
      className: 'J/70',
      sailNumber: 'POR 7',
    }),
  );
  for (const member of crew) {
    await ok(owner.put(`/boats/${id}/crew/${member.id}`));
  }
  return id;
};
