import { Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePageTitle } from '../../ui/use-page-title';
import { CaseContext, type OpenCase } from './case-context';
import { CaseHeader } from './case-header';
import classes from './case-workspace.module.css';
import { DecisionBar } from './decisions/decision-bar';
import { EvidenceViewer } from './evidence/evidence-viewer';
import { useEvidence } from './evidence/use-evidence';
import { HelplinePanel } from './panels/helpline-panel';
import { HistoryPanel } from './panels/history-panel';
import { NotesPanel } from './panels/notes-panel';
import { ReviewPanel } from './panels/review-panel';
import { isHeldByCaller, useClaimRenewal } from './use-claim-renewal';
import { useNextCasePreload } from './use-next-case-preload';

export function CaseWorkspace(openCase: OpenCase): ReactNode {
  const { request } = openCase;
  const { t } = useTranslation();
  const evidence = useEvidence(request);
  usePageTitle(request.folio);
  useClaimRenewal(openCase);
  useNextCasePreload(isHeldByCaller(request) && evidence.documentsState === 'ready');

  const panels = [
    { name: 'review', content: <ReviewPanel onShow={evidence.showTarget} /> },
    { name: 'history', content: <HistoryPanel onShow={evidence.showTarget} /> },
    { name: 'notes', content: <NotesPanel /> },
    { name: 'helpline', content: <HelplinePanel /> },
  ] as const;

  return (
    <CaseContext value={openCase}>
      <div className={classes.workspace}>
        <CaseHeader />
        <div className={classes.columns}>
          <Tabs defaultValue="review" keepMounted={false} className={classes.record}>
            <Tabs.List className={classes.tabList} aria-label={t('case.record')}>
              {panels.map(({ name }) => (
                <Tabs.Tab key={name} value={name}>
                  {t(`case.tabs.${name}`, { total: request.notes.length })}
                </Tabs.Tab>
              ))}
            </Tabs.List>
            {panels.map(({ name, content }) => (
              <Tabs.Panel key={name} value={name} tabIndex={0} className={classes.panel}>
                {content}
              </Tabs.Panel>
            ))}
          </Tabs>
          <EvidenceViewer evidence={evidence} />
        </div>
        <DecisionBar documentsState={evidence.documentsState} target={evidence.target} />
      </div>
    </CaseContext>
  );
}
