export const DISCIPLINES = ['MS', 'WS', 'MD', 'WD', 'XD'] as const;
export const MATCH_TYPES = ['clubNight', 'friendly', 'tournament', 'lesson'] as const;
export const STATUSES = ['completed', 'retired', 'stopped'] as const;
export const RESULTS = ['win', 'loss', 'none'] as const;
export const FEELINGS = [1, 2, 3, 4, 5] as const;
/** Strongest first. */
export const GRADES = ['S', 'A', 'B', 'C', 'D', 'Beginner'] as const;
export const HANDS = ['right', 'left'] as const;
export const SIDES = ['us', 'them'] as const;

/** The most characters that each text field holds. */
export const TEXT_LIMITS = { name: 40, club: 120, venue: 120, notes: 1000, styleNotes: 1000 } as const;

export type Discipline = (typeof DISCIPLINES)[number];
export type MatchType = (typeof MATCH_TYPES)[number];
export type Status = (typeof STATUSES)[number];
export type Result = (typeof RESULTS)[number];
export type Feeling = (typeof FEELINGS)[number];
export type Grade = (typeof GRADES)[number];
export type Hand = (typeof HANDS)[number];
export type Side = (typeof SIDES)[number];

export interface Player {
  id: string;
  name: string;
  isSelf: boolean;
  grade: Grade | null;
  club: string | null;
  hand: Hand | null;
  styleNotes: string | null;
  archived: boolean;
  lastUsedAt: string | null;
  createdAt: string;
}

export interface Rules {
  gamesToWin: 1 | 2;
  target: number;
  cap: number;
  interval: number | null;
}

export interface RuleSet extends Rules {
  id: string;
  name: string;
  preset: boolean;
}

export interface Score {
  ourScore: number;
  theirScore: number;
}

/** Who won and who served each rally of a game, one letter a rally: U for us, T for them. */
export interface RallyLog {
  winners: string;
  servers: string;
}

export interface Game extends Score {
  id: string;
  rallies: RallyLog | null;
}

export interface Match {
  id: string;
  /** ISO 8601 with the UTC offset of the place of play. */
  playedAt: string;
  matchType: MatchType;
  discipline: Discipline;
  rulesId: string;
  partnerId: string | null;
  opponentIds: readonly string[];
  venue: string | null;
  feeling: Feeling | null;
  notes: string | null;
  status: Status;
  result: Result;
  fromLive: boolean;
  createdAt: string;
  updatedAt: string;
  games: readonly Game[];
}

export type PlayersById = ReadonlyMap<string, Player>;
export type RuleSetsById = ReadonlyMap<string, RuleSet>;

export interface Records {
  players: readonly Player[];
  ruleSets: readonly RuleSet[];
  matches: readonly Match[];
}

export const isDoubles = (discipline: Discipline) => discipline !== 'MS' && discipline !== 'WS';
export const otherSide = (side: Side): Side => (side === 'us' ? 'them' : 'us');
export const pointsOf = (score: Score, side: Side) => (side === 'us' ? score.ourScore : score.theirScore);

/** Everyone in a match but the user. */
export const playerIdsOf = (match: Pick<Match, 'partnerId' | 'opponentIds'>): readonly string[] =>
  match.partnerId ? [match.partnerId, ...match.opponentIds] : match.opponentIds;

export const involves = (match: Pick<Match, 'partnerId' | 'opponentIds'>, playerId: string) =>
  match.partnerId === playerId || match.opponentIds.includes(playerId);

/** A record that another record refers to. The database's foreign keys see to it that it exists. */
export function referenced<Item>(items: ReadonlyMap<string, Item>, id: string): Item {
  const item = items.get(id);
  if (item === undefined) throw new Error('A record refers to one that does not exist');
  return item;
}

export const playersIn = (match: Pick<Match, 'partnerId' | 'opponentIds'>, players: PlayersById) =>
  playerIdsOf(match).map((id) => referenced(players, id));
