import { Command } from 'commander';
import { applyRetention, type RetentionReport } from '../features/data-rights/apply-retention';
import { createSystemCall } from '../infra/http/principal';
import { runWithService } from './command-context';

export const applyRetentionCommand = new Command('apply-retention')
  .description('erase the personal data and files of every election past its retention date')
  .option('--dry-run', 'report what would be erased, and change nothing', false)
  .action(({ dryRun: isDryRun }: { dryRun: boolean }) =>
    runWithService(async (collaborators) => {
      const call = createSystemCall(collaborators.clock.now());
      const reports = await applyRetention(collaborators, call, { isDryRun });
      if (reports.length === 0) console.log('There are no elections.');
      for (const report of reports) console.log(describeReport(report, isDryRun));
    }),
  );

function describeReport(report: RetentionReport, isDryRun: boolean): string {
  const { election, isDue, requestCount, fileCount } = report;
  const erasureVerb = isDryRun ? 'would erase' : 'erased';
  const outcome = `${isDue ? erasureVerb : 'keeping'} ${requestCount} requests and ${fileCount} files`;
  return `${election.name} (retention date ${election.retentionDate}): ${outcome}.`;
}
