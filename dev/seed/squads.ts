import type { HistoryPlan } from '@/dev/seed/history';
import type { AthleteProfile } from '@/lib/records';

export type SquadMember = {
  profile: Omit<AthleteProfile, 'birthDate' | 'email' | 'sport' | 'team'>;
  team: string;
  ageYears: number;
  daysSinceLatest: number;
  history: Omit<HistoryPlan, 'latestStartedAt'>;
};

/** Nora is above her normal range, Yuna is below hers, and Zoe has no baseline yet. */
export const COACH_SQUAD: SquadMember[] = [
  {
    profile: {
      name: 'Nora Vidal',
      sex: 'F',
      massKg: 68,
      heightCm: 178,
      dominantLeg: 'left',
      notes: 'Outside hitter. Sprained her right ankle last spring.',
    },
    team: 'Volleyball',
    ageYears: 23,
    daysSinceLatest: 0,
    history: {
      sessionCount: 18,
      latestChangePct: 6.5,
      latestNotes:
        'Full warm-up, indoor court. Right ankle felt stiff on the one-leg jumps, no pain.',
      ability: {
        cmjHeightCm: 32.3,
        elasticityPct: 12.8,
        rightLegRatio: 0.865,
        trialSpreadPct: 4,
        hopContactMs: 240,
      },
    },
  },
  {
    profile: {
      name: 'Alba Ferrer',
      sex: 'F',
      massKg: 64,
      heightCm: 175,
      dominantLeg: 'right',
      notes: null,
    },
    team: 'Volleyball',
    ageYears: 21,
    daysSinceLatest: 0,
    history: {
      sessionCount: 18,
      latestChangePct: 0.9,
      ability: {
        cmjHeightCm: 35.6,
        elasticityPct: 11.2,
        rightLegRatio: 1.04,
        trialSpreadPct: 3.5,
        hopContactMs: 222,
      },
    },
  },
  {
    profile: {
      name: 'Maren Holt',
      sex: 'F',
      massKg: 73,
      heightCm: 186,
      dominantLeg: 'right',
      notes: 'Middle blocker.',
    },
    team: 'Volleyball',
    ageYears: 26,
    daysSinceLatest: 0,
    history: {
      sessionCount: 18,
      latestChangePct: 1.4,
      ability: {
        cmjHeightCm: 38.2,
        elasticityPct: 8.1,
        rightLegRatio: 1.07,
        trialSpreadPct: 4,
        hopContactMs: 236,
      },
    },
  },
  {
    profile: {
      name: 'Yuna Sato',
      sex: 'F',
      massKg: 61,
      heightCm: 170,
      dominantLeg: 'right',
      notes: null,
    },
    team: 'Volleyball',
    ageYears: 24,
    daysSinceLatest: 0,
    history: {
      sessionCount: 18,
      latestChangePct: -8.5,
      latestNotes: 'Two matches at the weekend. Legs felt heavy.',
      ability: {
        cmjHeightCm: 36.3,
        elasticityPct: 3.9,
        rightLegRatio: 1.03,
        trialSpreadPct: 9,
        hopContactMs: 214,
      },
    },
  },
  {
    profile: {
      name: 'Tess Okoro',
      sex: 'F',
      massKg: 70,
      heightCm: 181,
      dominantLeg: 'right',
      notes: null,
    },
    team: 'Volleyball',
    ageYears: 20,
    daysSinceLatest: 0,
    history: {
      sessionCount: 16,
      latestChangePct: -1.1,
      ability: {
        cmjHeightCm: 31.6,
        elasticityPct: 10.6,
        rightLegRatio: 1.22,
        trialSpreadPct: 5,
        hopContactMs: 258,
      },
    },
  },
  {
    profile: {
      name: 'Priya Nair',
      sex: 'F',
      massKg: 58,
      heightCm: 166,
      dominantLeg: 'left',
      notes: null,
    },
    team: 'Volleyball',
    ageYears: 22,
    daysSinceLatest: 0,
    history: {
      sessionCount: 14,
      latestChangePct: 1.1,
      ability: {
        cmjHeightCm: 29.5,
        elasticityPct: 13.9,
        rightLegRatio: 0.96,
        trialSpreadPct: 3.5,
        hopContactMs: 228,
      },
    },
  },
  {
    profile: {
      name: 'Zoe Lindahl',
      sex: 'F',
      massKg: 66,
      heightCm: 179,
      dominantLeg: 'right',
      notes: 'Joined from the junior squad.',
    },
    team: 'Volleyball',
    ageYears: 18,
    daysSinceLatest: 0,
    history: {
      sessionCount: 3,
      latestChangePct: 1.1,
      ability: {
        cmjHeightCm: 27.5,
        elasticityPct: 6.4,
        rightLegRatio: 1.08,
        trialSpreadPct: 11,
        hopContactMs: 272,
      },
    },
  },
  {
    profile: {
      name: 'Idris Bello',
      sex: 'M',
      massKg: 78,
      heightCm: 183,
      dominantLeg: 'left',
      notes: '100 m and 200 m.',
    },
    team: 'Sprint',
    ageYears: 25,
    daysSinceLatest: 0,
    history: {
      sessionCount: 18,
      latestChangePct: 1.3,
      ability: {
        cmjHeightCm: 45.0,
        elasticityPct: 14.5,
        rightLegRatio: 0.97,
        trialSpreadPct: 3,
        hopContactMs: 178,
      },
    },
  },
];

/** The colleague shares these with the coach. */
export const COLLEAGUE_SQUAD: SquadMember[] = [
  {
    profile: {
      name: 'Lucas Brandt',
      sex: 'M',
      massKg: 76,
      heightCm: 180,
      dominantLeg: 'right',
      notes: null,
    },
    team: 'Football',
    ageYears: 27,
    daysSinceLatest: 3,
    history: {
      sessionCount: 12,
      latestChangePct: 2.7,
      ability: {
        cmjHeightCm: 37.6,
        elasticityPct: 9.2,
        rightLegRatio: 1.09,
        trialSpreadPct: 4,
        hopContactMs: 212,
      },
    },
  },
  {
    profile: {
      name: 'Owen Achter',
      sex: 'M',
      massKg: 98,
      heightCm: 189,
      dominantLeg: 'right',
      notes: null,
    },
    team: 'Rugby',
    ageYears: 29,
    daysSinceLatest: 6,
    history: {
      sessionCount: 12,
      latestChangePct: -0.5,
      ability: {
        cmjHeightCm: 37.0,
        elasticityPct: 7.4,
        rightLegRatio: 1.02,
        trialSpreadPct: 5,
        hopContactMs: 262,
      },
    },
  },
];
