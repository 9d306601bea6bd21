import { itemsApi } from '@puzzle-swap/domain/items';
import type { MemberCard } from '@puzzle-swap/domain/members';
import { reviewsApi } from '@puzzle-swap/domain/reviews';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemRow } from '@/features/items/ItemRow';
import { ReportButton } from '@/features/moderation/ReportButton';
import { Stars } from '@/features/reviews/Stars';
import { useMe } from '@/platform/account';
import { useApiPages, useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Avatar } from '@/ui/Picture';
import { Unloaded } from '@/ui/States';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { nameOf, standingOf } from './labels';

export function ProfileHeader({ member }: { member: MemberCard }) {
  const { t } = useTranslation();
  return (
    <Row gap="lg">
      <Avatar side={72} name={member.displayName} url={member.avatarUrl} />
      <Column fill gap="xs">
        <Text variant="heading">{member.displayName}</Text>
        <Text tone="muted">{standingOf(t, member)}</Text>
      </Column>
    </Row>
  );
}

interface SectionProps<T> {
  title: string;
  empty: string;
  query: UseInfiniteQueryResult<T[]>;
  children(entry: T): ReactNode;
}

function Section<T>({ title, empty, query, children }: SectionProps<T>) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text variant="heading">{title}</Text>
      {query.data?.map(children) ?? <Unloaded query={query} />}
      {query.data?.length === 0 && <Text tone="muted">{empty}</Text>}
      {query.hasNextPage && (
        <Button
          kind="plain"
          label={t('members.showMore')}
          busy={query.isFetching}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Column>
  );
}

/** What the community sees of a member: their reviews, past swaps and swappable items. */
export function ProfileSections({ id }: { id: string }) {
  const { t } = useTranslation();
  const input = { params: { id }, query: {} };
  const me = useMe();
  const { partnerCount: partners, failedCount } = useApiQuery(reviewsApi.history, input).data ?? {};
  return (
    <>
      {failedCount ? (
        <Tag kind="attention" label={t('members.failed', { count: failedCount })} />
      ) : null}
      <Section
        title={t('members.reviews')}
        empty={t('members.noReviews')}
        query={useApiPages(reviewsApi.ofMember, input)}
      >
        {(review) => (
          <Card key={review.id}>
            <Row>
              <Column fill gap="xs">
                <Text variant="strong">{nameOf(t, review.author)}</Text>
                <Stars value={review.stars} />
              </Column>
              {review.authorId !== me.id && (
                <ReportButton target={{ type: 'review', id: review.id }} />
              )}
            </Row>
            {review.comment ? <Text>{review.comment}</Text> : null}
          </Card>
        )}
      </Section>
      <Section
        title={partners ? t('members.historyWith', { count: partners }) : t('members.history')}
        empty={t('members.noHistory')}
        query={useApiPages(reviewsApi.history, input)}
      >
        {({ id: swapId, gave, got, month }) => (
          <Card key={swapId}>
            <Column gap="none">
              <Text>
                {[gave, got]
                  .filter((side) => side.length > 0)
                  .map((side) => side.join(', '))
                  .join(' ⇄ ')}
              </Text>
              <Text variant="small" tone="muted">
                {t('members.month', { date: new Date(`${month}-15`) })}
              </Text>
            </Column>
          </Card>
        )}
      </Section>
      <Section
        title={t('members.items')}
        empty={t('members.noItems')}
        query={useApiPages(itemsApi.ofMember, input)}
      >
        {(item) => <ItemRow key={item.id} item={item} />}
      </Section>
    </>
  );
}
