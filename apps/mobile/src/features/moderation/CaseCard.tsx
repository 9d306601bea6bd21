import { type Case, isRuling } from '@puzzle-swap/domain/moderation';
import Undo from 'lucide-react-native/icons/undo';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { nameOf } from '@/features/members/labels';
import { MemberRow } from '@/features/members/MemberRow';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import type { Intent } from './DecisionSheet';
import { EvidenceView } from './EvidenceView';
import { SanctionText } from './SanctionText';

export function CaseCard({ report, onIntent }: { report: Case; onIntent(intent: Intent): void }) {
  const { t } = useTranslation();
  const { reporter, evidence, earlierReports } = report;
  const date = new Date(report.createdAt);
  return (
    <Card style={styles.card}>
      <Row wrap>
        <Tag label={t(`moderation.targets.${report.targetType}`)} />
        <Tag
          kind="attention"
          label={t(reporter ? `moderation.reasons.${report.reason}` : 'moderation.automatic')}
        />
      </Row>
      <MemberRow member={report.subject} />
      {evidence ? (
        <EvidenceView report={report} evidence={evidence} />
      ) : (
        <Text tone="muted">{t('moderation.evidenceGone')}</Text>
      )}
      <Column gap="none">
        <Text variant="small" tone="muted">
          {reporter
            ? t('moderation.reportedBy', { name: nameOf(t, reporter), date })
            : t('moderation.date', { date })}
        </Text>
        {report.note ? <Text>{report.note}</Text> : null}
      </Column>
      {earlierReports.length > 0 && (
        <Column gap="none">
          <Text variant="label">{t('moderation.earlier')}</Text>
          {earlierReports.map(({ id, reason, state, createdAt }) => (
            <Text key={id} variant="small" tone="muted">
              {[
                t('moderation.date', { date: new Date(createdAt) }),
                t(`moderation.reasons.${reason}`),
                t(`moderation.states.${state}`),
              ].join(' · ')}
            </Text>
          ))}
        </Column>
      )}
      {report.decisions.map((decision) => (
        <Column key={decision.id} gap="xs">
          <SanctionText sanction={decision} by={nameOf(t, decision.moderator)} />
          {decision.canUndo && (
            <Button
              kind="soft"
              icon={Undo}
              label={t('moderation.actions.undo')}
              onPress={() => onIntent({ undo: decision.id })}
            />
          )}
        </Column>
      ))}
      <Row wrap>
        {report.allowedActions.map((action) => (
          <Button
            key={action}
            kind={action === 'dismiss' || isRuling(action) ? 'soft' : 'danger'}
            label={t(`moderation.actions.${action}`)}
            grow
            onPress={() => onIntent({ action })}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
});
