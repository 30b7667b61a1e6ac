import { mealsCovered, type Child, type LocalDate } from '@cafeteria/contract';

export function isLow(child: Child): boolean {
  return child.status === 'active' && child.balance < child.lowThreshold;
}

export function takesTopups(child: Child): boolean {
  return child.status === 'active' && child.onlineTopups;
}

/** The other children of the family at this child's school. */
export function schoolmatesOf(child: Child, family: Child[]): Child[] {
  return family.filter(
    other => other.id !== child.id && other.schoolId === child.schoolId,
  );
}

/** The children whom this one's money could be moved to or from. */
export function transferPartnersOf(child: Child, family: Child[]): Child[] {
  return schoolmatesOf(child, family).filter(
    other => other.status === 'active' || child.status === 'active',
  );
}

/** Both ends of a move and their alternatives. A child who has left can only give. */
export function transferSides(
  child: Child,
  family: Child[],
  { fromId, toId }: { fromId?: string; toId?: string },
): { from: Child; to: Child; givers: Child[]; receivers: Child[] } {
  const atSchool = [child, ...schoolmatesOf(child, family)];
  const receiversFrom = (giver: Child): Child[] =>
    atSchool.filter(each => each !== giver && each.status === 'active');
  const givers = atSchool.filter(each => receiversFrom(each).length > 0);
  const pick = (choices: Child[], id?: string): Child =>
    choices.find(each => each.id === id) ?? choices[0] ?? child;
  const from = pick(givers, fromId);
  const receivers = receiversFrom(from);
  return { from, to: pick(receivers, toId), givers, receivers };
}

export function outlookOf(child: Child): {
  meals: number;
  runsOutOn: LocalDate | null;
} {
  const meals = mealsCovered(child.balance, child.mealPrice);
  return { meals, runsOutOn: meals > 0 ? child.runsOutOn : null };
}

/** The first name, unless another child of the family has it too. */
export function shortName(child: Child, family: Child[]): string {
  const isShared = family.some(
    other => other.id !== child.id && other.firstName === child.firstName,
  );
  return isShared ? `${child.firstName} ${child.lastName}` : child.firstName;
}

/** Amounts add up only within one of these groups. */
export function byCurrency(
  family: Child[],
): { currency: string; members: Child[] }[] {
  return [...new Set(family.map(child => child.currency))].map(currency => ({
    currency,
    members: family.filter(child => child.currency === currency),
  }));
}
