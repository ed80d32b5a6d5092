import type { Job } from '@junk-market/client';
import { ENDED, PROGRESS, statusSchema } from '@junk-market/domain';
import type { Catalogue } from '@junk-market/domain/wording/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/market/session/client';
import { Timeline } from '@/ui/progress';

interface Step {
  name: keyof Catalogue['job']['timeline'];
  /** Absent for a step still to come. */
  at?: number | undefined;
}

function stepsOf({ request, quotes }: Job): Step[] {
  const { reachedAt, interruptions, stage, status } = request;
  const quotedAt = quotes.length > 0 ? Math.min(...quotes.map((q) => q.createdAt)) : undefined;
  const ahead = ENDED.includes(stage) ? [] : PROGRESS.slice(PROGRESS.indexOf(status) + 1);
  const reached: Step[] = statusSchema.options
    .filter((name) => !ahead.includes(name))
    .map((name) => ({ name, at: reachedAt[name] }));
  reached.splice(1, 0, { name: 'quoted', at: quotedAt });
  const past = [...reached, ...interruptions.map(({ reason, at }) => ({ name: reason, at }))]
    .filter(({ at }) => at !== undefined)
    .sort((a, b) => (a.at ?? 0) - (b.at ?? 0));
  const awaited: Step['name'][] = stage === 'open' ? ['quoted', ...ahead] : ahead;
  return [...past, ...awaited.map((name) => ({ name }))];
}

/** What has happened and when, then what is still to come. */
export function JobTimeline({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('job');
  const format = useFormat();
  const now = useNow();
  const steps = stepsOf(job).map(({ name, at }) => ({
    key: `${name}.${at}`,
    label: t(`timeline.${name}`),
    time: at === undefined ? undefined : format.dayAndTime(at, now),
    done: at !== undefined,
  }));
  return <Timeline steps={steps} />;
}
