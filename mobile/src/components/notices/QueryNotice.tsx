import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { LoadingNotice } from './LoadingNotice';
import { RetryNotice } from './RetryNotice';

interface QueryNoticeProps {
  query: UseQueryResult;
  errorTitle: string;
}

/** Stands in for a query's content: progress while it loads, then its error with a retry button. */
export function QueryNotice({ query, errorTitle }: QueryNoticeProps): ReactElement {
  if (!query.isError || query.isFetching) return <LoadingNotice />;
  return (
    <RetryNotice
      title={errorTitle}
      detail={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}
