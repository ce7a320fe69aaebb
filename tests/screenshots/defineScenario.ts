import type { BrowserPhone } from '../e2e/support/BrowserPhone';
import type { OpenPhone } from '../e2e/support/test';

/** Called in each state, once `readyText` is on the screen and nothing is loading. */
type VisitState = (
  phone: BrowserPhone,
  stateName: string,
  readyText: string | RegExp,
) => Promise<void>;
type InspectState = (phone: BrowserPhone, stateName: string) => Promise<void>;

export type Scenario = (openPhone: OpenPhone, inspectState: InspectState) => Promise<void>;

export const LONG_NAME = 'María de los Ángeles Fernández-Rodríguez';

export function defineScenario(
  visitStates: (openPhone: OpenPhone, visitState: VisitState) => Promise<void>,
): Scenario {
  return (openPhone, inspectState) =>
    visitStates(openPhone, async (phone, stateName, readyText) => {
      await phone.getText(readyText).waitFor();
      await phone.getControl('Loading map').waitFor({ state: 'hidden' });
      await inspectState(phone, stateName);
    });
}
