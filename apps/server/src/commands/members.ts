import { emailSchema } from '@puzzle-swap/domain/auth';
import { DAY } from '@puzzle-swap/domain/core';
import { Argument, type Command, InvalidArgumentError } from 'commander';
import { openCommunity } from '../app.ts';
import { readConfig } from '../config.ts';
import { flag } from '../db/tables/index.ts';
import { holderOf } from '../features/auth/accounts.ts';
import { createInvitation } from '../features/auth/admission.ts';
import { createResetLink } from '../features/auth/credentials.ts';
import type { Write } from '../kernel/context.ts';
import { HostError } from '../platform/host-error.ts';
import { publicUrl } from '../platform/mailer.ts';

async function printResult(work: (write: Write) => Promise<string>): Promise<void> {
  const context = await openCommunity(readConfig(process.env));
  console.log(await context.write(work).finally(context.close));
}

async function memberAt({ db }: Write, address: string) {
  const email = emailSchema.safeParse(address).data ?? '';
  const member = await holderOf(db, email);
  if (!member) throw new HostError(`No member has the address ${address}.`);
  return { ...member, email };
}

function count(value: string): number {
  if (!/^[1-9]\d{0,4}$/.test(value))
    throw new InvalidArgumentError('Give a whole number from 1 to 99999.');
  return Number(value);
}

export function addMemberCommands(program: Command): void {
  program
    .command('moderator')
    .description('make a member a moderator, or an ordinary member again')
    .addArgument(new Argument('<change>').choices(['add', 'remove']))
    .argument('<email>')
    .action((change: 'add' | 'remove', address: string) =>
      printResult(async (write) => {
        const { id, email, emailState } = await memberAt(write, address);
        if (change === 'add' && emailState === 'awaited') {
          throw new HostError(
            `${email} must be confirmed first: anyone could have signed up with it.`,
          );
        }
        await write.db
          .updateTable('users')
          .set({ isModerator: flag(change === 'add') })
          .where('id', '=', id)
          .execute();
        return `${email} is ${change === 'add' ? 'now' : 'no longer'} a moderator.`;
      }),
    );

  program
    .command('reset-link')
    .description('print a link, good for two days, where a member chooses a new password')
    .argument('<email>')
    .action((address: string) =>
      printResult(async (write) => {
        const { id, email } = await memberAt(write, address);
        return createResetLink(write, id, email);
      }),
    );

  program
    .command('invite')
    .description('print an invitation link, for REGISTRATION=invitation')
    .option('--uses <count>', 'how many people it admits', count, 1)
    .option('--days <count>', 'how long it lasts', count, 30)
    .action(({ uses, days }: { uses: number; days: number }) =>
      printResult(async (write) =>
        publicUrl(
          write.config,
          `/app/sign-up?invitation=${await createInvitation(write, uses, days * DAY)}`,
        ),
      ),
    );
}
