import type { Case, Evidence } from '@puzzle-swap/domain/moderation';
import type { Photo } from '@puzzle-swap/domain/photos';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@/features/members/labels';
import { PhotoViewer } from '@/features/photos/PhotoViewer';
import { Stars } from '@/features/reviews/Stars';
import { eventText } from '@/features/swaps/sentences';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';

export function EvidenceView({ report, evidence }: { report: Case; evidence: Evidence }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState<Photo>();
  const thumb = (photo: Photo) => (
    <Tappable
      key={photo.publicId}
      aria-label={t('photos.enlarge')}
      onPress={() => setEnlarged(photo)}
    >
      <Picture photo={photo} side={72} />
    </Tappable>
  );
  return (
    <Column gap="sm" align="flex-start" style={styles.well}>
      {evidence.title ? <Text variant="strong">{evidence.title}</Text> : null}
      {evidence.stars !== null && <Stars value={evidence.stars} />}
      {evidence.text ? <Text>{evidence.text}</Text> : null}
      {evidence.photos.length > 0 && <Row wrap>{evidence.photos.map(thumb)}</Row>}
      {evidence.messages.map(({ id, kind, senderId, body, values, photo }) => {
        const sender = report.parties.find((party) => party.id === senderId);
        const name = sender ? nameOf(t, sender) : '';
        if (kind === 'system') {
          return (
            <Text key={id} variant="small" tone="muted">
              {eventText(t, body, { ...values, name })}
            </Text>
          );
        }
        return (
          <Column key={id} gap="none" align="flex-start" style={styles.message}>
            <Text variant="label" tone={id === report.targetId ? 'attention' : 'ink'}>
              {name}
            </Text>
            {body ? <Text>{body}</Text> : null}
            {photo && thumb(photo)}
          </Column>
        );
      })}
      {enlarged && <PhotoViewer photo={enlarged} onClose={() => setEnlarged(undefined)} />}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  well: { padding: space.md, backgroundColor: colors.paper, borderRadius: radius.small },
  message: { maxWidth: '100%' },
}));
