import { emailSchema } from '@vrelo/core';
import * as z from 'zod';
import { operate } from './operate';

const argumentsSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.enum(['grant', 'revoke']), emailSchema]),
]);

async function run([action, email]: z.infer<typeof argumentsSchema>): Promise<string> {
  const { grantEditor, listEditors, revokeEditor } = await import('../src/editorial/roles');
  switch (action) {
    case 'grant':
      await grantEditor(email, Date.now());
      return `${email} is an editor, and can sign in to the console with an e-mailed code.`;
    case 'revoke':
      if (await revokeEditor(email)) return `${email} is no longer an editor.`;
      throw new Error(`${email} is not an editor, so nothing was changed.`);
    case 'list': {
      const lines = (await listEditors()).map(
        (role) => `${role.email}\tsince ${new Date(role.grantedAt).toISOString()}`,
      );
      return lines.join('\n') || 'There are no editors.';
    }
  }
}

const { data } = argumentsSchema.safeParse(process.argv.slice(2));
if (data) {
  await operate(() => run(data));
} else {
  console.error('Usage: npm run editors -- grant EMAIL | revoke EMAIL | list');
  console.error('EMAIL is one whole address, such as amra@example.com.');
  process.exitCode = 2;
}
