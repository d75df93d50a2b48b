/** The student's subscription, from the Billing that the entry handed in. */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useContext } from 'react';
import { Billing } from '../services/billing';
import { toastSuccess } from '../stores/toast';

const queryKey = ['plan'];

export function usePlan() {
  const billing = useContext(Billing);
  const queryClient = useQueryClient();
  const status = useQuery({ queryKey, queryFn: () => billing.getStatus() });
  const change = useMutation({
    mutationFn: (call) => call(),
    onSuccess(latest) {
      queryClient.setQueryData(queryKey, latest);
      toastSuccess(`You’re on the ${latest.plan} plan`);
    },
  });

  return {
    plan: status.data?.plan,
    offers: status.data?.offers ?? [],
    error: change.error ?? status.error,
    busy: change.isPending,
    purchase: (plan) => change.mutate(() => billing.purchase(plan)),
    restore: () => change.mutate(() => billing.restore()),
  };
}
