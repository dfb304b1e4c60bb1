import { Argument, Command, InvalidArgumentError } from 'commander';

import type { Repositories } from '../repositories/index.js';
import { idSchema } from '../schemas/community.js';

type ContentType = 'tip' | 'profile';

function parseId(value: string): string {
  const id = idSchema.safeParse(value).data;
  if (id === undefined) throw new InvalidArgumentError('Expected a UUID.');
  return id;
}

/** JSON keeps terminal escape sequences in users' text inert. */
async function formatFlaggedContent({ tips, profiles }: Repositories): Promise<string> {
  return JSON.stringify(
    { tips: await tips.listFlagged(), profiles: await profiles.listFlagged() },
    null,
    2,
  );
}

export function createModerationProgram(
  repositories: Repositories,
  printLine: (line: string) => void,
): Command {
  const program = new Command('moderate').description('Moderates the Psolace community.');
  const repositoryByType = { tip: repositories.tips, profile: repositories.profiles };

  function addContentCommand(name: string, changes: { hidden: boolean; reportCount?: 0 }): Command {
    return program
      .command(name)
      .addArgument(new Argument('<type>').choices(Object.keys(repositoryByType)))
      .argument('<id>', 'the id of a tip, or the userId of a profile', parseId)
      .action(async (type: ContentType, id: string) => {
        const isFound = await repositoryByType[type].updateModeration(id, changes);
        if (!isFound) program.error(`error: no ${type} has id ${id}`);
        printLine(`${type} ${id}: hidden=${changes.hidden}`);
      });
  }

  function addAccountCommand(name: string, { suspended }: { suspended: boolean }): Command {
    return program
      .command(name)
      .argument('<userId>', 'the authorId of a tip, or the userId of a profile', parseId)
      .action(async (userId: string) => {
        const isFound = await repositories.users.setSuspended(userId, suspended);
        if (!isFound) program.error(`error: no user has id ${userId}`);
        printLine(`user ${userId}: suspended=${suspended}`);
      });
  }

  program
    .command('list')
    .description('print reported and hidden tips and profiles as JSON')
    .action(async () => {
      printLine(await formatFlaggedContent(repositories));
    });
  addContentCommand('hide', { hidden: true }).description('hide a tip or profile');
  addContentCommand('restore', { hidden: false, reportCount: 0 }).description(
    'show a tip or profile and dismiss its reports',
  );
  addAccountCommand('suspend', { suspended: true }).description('close the community to a user');
  addAccountCommand('unsuspend', { suspended: false }).description('end a suspension');
  return program;
}
