import { type Finding, failed, ServiceError } from '../providers/service';

/** A service that cannot be reached, or refuses its key, is a finding like any other. */
export function findingsOf(checking: Promise<Finding | Finding[]>): Promise<Finding[]> {
  return checking.then(
    (found) => [found].flat(),
    (error: unknown) => {
      if (error instanceof ServiceError) return [failed(error.reason)];
      throw error;
    },
  );
}

/** Anything to fix makes the command exit with 1. */
export function printFindings(service: string, findings: Finding[]): void {
  console.log(service);
  for (const { ok, message } of findings) console.log(`  ${ok ? 'ok ' : 'FIX'}  ${message}`);
  if (findings.some(({ ok }) => !ok)) process.exitCode = 1;
}
