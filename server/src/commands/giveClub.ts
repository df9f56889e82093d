import {foldName} from '@sailtrack/core/text';
import {addAdmin} from '../clubs/queries';
import type {Db} from '../database';
import {readOperands, withServerData} from './operator';

const findOneClub = async (db: Db, idOrName: string) => {
  const clubs = await db
    .selectFrom('clubs')
    .select(['id', 'name'])
    .where(({or, eb}) =>
      or([eb('id', '=', idOrName), eb('searchName', '=', foldName(idOrName))]),
    )
    .execute();
  if (clubs.length === 0) {
    throw new Error(`There is no club "${idOrName}".`);
  }
  if (clubs.length > 1) {
    throw new Error(
      `Several clubs have that name. Give one of their ids: ${clubs.map(({id}) => id).join(', ')}.`,
    );
  }
  return clubs[0];
};

export const run = async (args: string[]) => {
  const {operands, dataDir} = readOperands(args);
  if (operands.length !== 2) {
    throw new Error(
      'Name a club, then the email address or id of its new admin.',
    );
  }
  const [clubName, account] = operands;
  await withServerData(dataDir, async ({db}) => {
    const club = await findOneClub(db, clubName);
    const user = await db
      .selectFrom('users')
      .select('id')
      .where(({or, eb}) =>
        or([
          eb('id', '=', account),
          eb('email', '=', account.trim().toLowerCase()),
        ]),
      )
      .executeTakeFirstOrThrow(
        () => new Error(`There is no account "${account}".`),
      );
    await addAdmin(db, club.id, user.id);
    console.log(`${account} is now an admin of club ${club.id}.`);
  });
};
