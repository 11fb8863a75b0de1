import { bookingActions, choose } from "./booking-actions";
import { beginDay, type Day } from "./day";
import { checkAtRest, checkViews, readBookings } from "./dispatch-checks";
import { hoursActions } from "./hours-actions";
import { followJournal } from "./journal";
import {
  checkMoney,
  checkTakings,
  followRenewals,
  RETRY_GRACE,
} from "./money-checks";
import { operatorActions } from "./operator-actions";
import { providerActions, reportPosition } from "./provider-actions";

const ACTIONS = {
  ...bookingActions,
  ...providerActions,
  ...hoursActions,
  ...operatorActions,
};

async function sweepAndCheck(day: Day) {
  const before = day.bank.strikes.length;
  await day.sweep();
  const failedRenewal = day.bank.strikes
    .slice(before)
    .find(({ call }) => call === "authorize");
  const rows = await readBookings(day);
  followRenewals(day, rows, failedRenewal?.fault);
  await followJournal(day, { byWorker: true });
  await checkAtRest(day, rows);
  await checkMoney(day, rows);
}

function targetOf({ oracle }: Day, { after, deadline, off, opening }) {
  if (after) return oracle.now + after;
  if (opening === undefined)
    return (choose(oracle.deadlines(), deadline) ?? oracle.now + 2) + off;
  const unopened = oracle
    .having(["requested"])
    .filter(({ offersOpenAt }) => offersOpenAt > oracle.now);
  return choose(unopened, opening)?.offersOpenAt ?? oracle.now + 1;
}

function setClock({ server, oracle }: Day, now: number) {
  server.clock.set(now);
  oracle.moveTo(now);
}

async function playStep(day: Day, { jump, action, faults }, serial: number) {
  day.reach("step");
  day.bank.arm(faults);
  // Every step takes a moment, so that no two bookings tie on their times.
  setClock(day, jump ? targetOf(day, jump.to) : day.oracle.now + 1);
  if (jump && !jump.silent)
    for (const provider of day.oracle.providers)
      if (provider.online) await reportPosition(day, provider);
  if (jump && !jump.unswept) await sweepAndCheck(day);

  await ACTIONS[action.name](day, action, serial);
  await followJournal(day, { byWorker: false });
  await checkViews(day, action.pick);
  await sweepAndCheck(day);
}

export async function playDay(plan, reach: (state: string) => void) {
  const day = await beginDay(plan, reach);
  let serial = 0;
  try {
    for (const step of plan.steps) await playStep(day, step, ++serial);
    // With the bank well again, every doubt about a hold must clear.
    await playStep(
      day,
      {
        jump: { to: { after: RETRY_GRACE } },
        action: { name: "wait", pick: 0 },
      },
      ++serial,
    );
    await checkTakings(day);
    for (const { call, fault } of day.bank.strikes)
      reach(`bank: ${fault} ${call}`);
    day.oracle.having(["expired"]).forEach(() => reach("booking expired"));
  } catch (error) {
    error.message = `At step ${serial}: ${error.message}`;
    throw error;
  } finally {
    await day.server.close();
  }
}
