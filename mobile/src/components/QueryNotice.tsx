import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../api/errors';
import { colours } from '../theme';
import { EmptyNotice } from './EmptyNotice';
import { LoadingNotice } from './LoadingNotice';

interface QueryNoticeProps {
  query: UseQueryResult;
  errorTitle: string;
}

/** Stands in for a query's content: progress while it loads, then its error with a retry button. */
export function QueryNotice({ query, errorTitle }: QueryNoticeProps): ReactElement {
  if (!query.isError || query.isFetching) return <LoadingNotice />;
  return (
    <EmptyNotice
      icon="cloud-offline-outline"
      accent={colours.warning}
      title={errorTitle}
      detail={getErrorMessage(query.error)}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
