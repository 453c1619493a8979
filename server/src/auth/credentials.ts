import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import { allowAttempt, forgetAttempts } from './attempts';
import { problemWith, type Form, type Mode, type Problem } from './form';
import { hashPassword, newRecoveryCode, verifyPassword } from './passwords';
import { digest } from './secrets';

type Outcome = { problem: Problem } | { credentialId: string; recoveryCode?: string };
type Step = (context: ServerContext, form: Form) => Promise<Outcome>;

const recoveryHashOf = (code: string): string => digest(code.toUpperCase().replace(/[^A-Z\d]/g, ''));

const signIn: Step = async (context, { email, password }) => {
  if (!(await allowAttempt(context, email))) return { problem: 'lockedOut' };
  const found = await context.db
    .selectFrom('credentials')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isRight = await verifyPassword(password, found?.passwordHash);
  return found && isRight ? { credentialId: found.id } : { problem: 'wrongPassword' };
};

const create: Step = async ({ db, now }, { email, password }) => {
  const recoveryCode = newRecoveryCode();
  const created = await db
    .insertInto('credentials')
    .values({
      id: randomUUID(),
      email,
      passwordHash: await hashPassword(password),
      recoveryHash: recoveryHashOf(recoveryCode),
      lastUsedAt: now().toISOString(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return created ? { credentialId: created.id, recoveryCode } : { problem: 'emailTaken' };
};

/** Spends the recovery code on a new password and a new code, and ends every earlier sign-in. */
const recover: Step = async ({ db }, form) => {
  const recoveryCode = newRecoveryCode();
  const passwordHash = await hashPassword(form.password);
  return db.transaction().execute(async (transaction) => {
    const found = await transaction
      .updateTable('credentials')
      .set({ passwordHash, recoveryHash: recoveryHashOf(recoveryCode) })
      .where('email', '=', form.email)
      .where('recoveryHash', '=', recoveryHashOf(form.recoveryCode))
      .returning('id')
      .executeTakeFirst();
    if (!found) return { problem: 'wrongCode' };
    const owner = transaction.selectFrom('users').select('id').where('credentialId', '=', found.id);
    for (const table of ['tokens', 'authorizationCodes'] as const) {
      await transaction.deleteFrom(table).where('ownerId', '=', owner).execute();
    }
    return { credentialId: found.id, recoveryCode };
  });
};

const STEPS: Record<Mode, Step> = { signIn, create, recover };

export async function submitForm(context: ServerContext, mode: Mode, form: Form): Promise<Outcome> {
  const problem = problemWith(form, mode);
  const outcome = problem ? { problem } : await STEPS[mode](context, form);
  if ('credentialId' in outcome) await forgetAttempts(context, form.email);
  return outcome;
}
