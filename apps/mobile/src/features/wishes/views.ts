import { wishesApi } from '@puzzle-swap/domain/wishes';

/** What is out of date once a wish has changed. */
export const WISH_VIEWS = [wishesApi.list, wishesApi.matches];
