import type { RandomSource } from "../macros";
import type { ActivationReason } from "./loreTypes";
import type { PreparedEntry } from "./prepareLorebook";

export interface Candidate {
  prepared: PreparedEntry;
  reason: ActivationReason;
}

interface GroupRules {
  /** The groups that an entry of an earlier pass has won. */
  closedGroups: ReadonlySet<string>;
  usesScoringByDefault: boolean;
  scoreEntry: (prepared: PreparedEntry) => number;
  random: RandomSource;
}

function keepHighestScores(members: Candidate[], rules: GroupRules): Candidate[] {
  const usesScoring = ({ prepared }: Candidate): boolean =>
    prepared.entry.useGroupScoring ?? rules.usesScoringByDefault;
  if (!members.some(usesScoring)) return members;
  const scores = members.map(({ prepared }) => rules.scoreEntry(prepared));
  const highestScore = Math.max(...scores);
  return members.filter((member, index) => !usesScoring(member) || scores[index] === highestScore);
}

function drawByWeight(members: Candidate[], random: RandomSource): Candidate | undefined {
  const totalWeight = members.reduce((sum, { prepared }) => sum + prepared.entry.groupWeight, 0);
  let remainingWeight = random() * totalWeight;
  return (
    members.find(({ prepared }) => (remainingWeight -= prepared.entry.groupWeight) < 0) ??
    members[0]
  );
}

function chooseWinners(members: Candidate[], rules: GroupRules): Candidate[] {
  const stickyMembers = members.filter(({ reason }) => reason.type === "sticky");
  if (stickyMembers.length > 0) return stickyMembers;
  if (members.length <= 1) return members;
  const finalists = keepHighestScores(members, rules);
  const [override] = finalists
    .filter(({ prepared }) => prepared.entry.groupOverride)
    .sort((a, b) => b.prepared.entry.order - a.prepared.entry.order);
  const winner = override ?? drawByWeight(finalists, rules.random);
  return winner ? [winner] : [];
}

/** Removes the candidates that lose one of their inclusion groups. */
export function filterByGroups(candidates: Candidate[], rules: GroupRules): Candidate[] {
  const losers = new Set<Candidate>();
  const membersByGroup = new Map<string, Candidate[]>();
  for (const candidate of candidates) {
    for (const group of candidate.prepared.groups) {
      if (rules.closedGroups.has(group)) losers.add(candidate);
      const members = membersByGroup.get(group) ?? [];
      members.push(candidate);
      membersByGroup.set(group, members);
    }
  }
  for (const members of membersByGroup.values()) {
    const remainingMembers = members.filter(member => !losers.has(member));
    const winners = chooseWinners(remainingMembers, rules);
    for (const member of members) if (!winners.includes(member)) losers.add(member);
  }
  return candidates.filter(candidate => !losers.has(candidate));
}
