import {emailSchema} from '@sailtrack/core/api/accounts';
import {DAY_MS} from '@sailtrack/core/time';
import {findUserByEmail} from '../accounts/queries';
import {issueResetLink} from '../passwords/resets';
import {operandAndData, withServerData} from './operator';

export const run = async (args: string[]) => {
  const [address, dataDir] = operandAndData(
    args,
    "the account's email address",
  );
  const email = emailSchema.safeParse(address).data ?? address;
  await withServerData(dataDir, async ctx => {
    const user = await findUserByEmail(ctx.db, email);
    if (!user) {
      throw new Error(`No account has the address ${email}.`);
    }
    const link = await issueResetLink(ctx, user.id, DAY_MS);
    const where = ctx.config.origin ? '' : ", after this server's address";
    console.log(
      `Give the sailor this link${where}. It works once, within a day.\n${link}`,
    );
  });
};
