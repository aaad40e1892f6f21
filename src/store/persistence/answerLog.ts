import type { Session } from '../../session/session';
import type { LoggedSession } from './format';

export const ANSWER_LOG_CAP = 2000;
const LONGEST_LOGGED_INPUT = 60;

function toLogged({ id, setup: { mode, source }, startedAt, status, answers }: Session): LoggedSession {
  const logged = answers
    .filter(({ outcome }) => outcome !== 'skipped')
    .map(({ itemId, input, outcome, at }) => ({
      itemId,
      input: [...input].slice(0, LONGEST_LOGGED_INPUT).join(''),
      correct: outcome === 'correct',
      at,
    }));
  return { id, mode, source, startedAt, status, answers: logged };
}

/** The log with these sessions at its end, less the oldest ones that take it past its cap. */
export function appendToLog(log: readonly LoggedSession[], closed: readonly Session[]): LoggedSession[] {
  const sessions = [
    ...log.filter(({ id }) => closed.every((session) => session.id !== id)),
    ...closed.map(toLogged),
  ];
  let room = ANSWER_LOG_CAP;
  return sessions
    .reverse()
    .filter(({ answers }) => (room -= Math.max(1, answers.length)) >= 0)
    .reverse();
}
