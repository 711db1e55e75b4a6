import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/index.js';
import {useServices} from '../../services/hooks/index.js';
import {useSupporterStore} from '../../store/StoresContext.js';
import {getSubscriptionStatus} from './getSubscriptionStatus.js';

const MUTATION_KEY = ['supportTransaction'];

/**
 * Runs one SupportStore transaction at a time and stores its result. A
 * transaction is {method: 'purchase' | 'donate' | 'restore' | 'manage', tierId?}.
 */
export function useSupportTransaction() {
  const {t} = useTranslation('support');
  const {support, clock} = useServices();
  const queryClient = useQueryClient();
  const setSubscription = useSupporterStore(state => state.setSubscription);
  const recordDonation = useSupporterStore(state => state.recordDonation);

  function handleSuccess(method, subscription) {
    if (method === 'donate') {
      recordDonation();
    } else {
      setSubscription(subscription);
    }

    if (method === 'restore') {
      const status = getSubscriptionStatus(subscription, clock.now());
      showToast(t(`restoreResult.${status}`));
    } else if (method !== 'manage') {
      showToast(t('thanks'));
    }
  }

  const {mutate, isPending, variables} = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({method, tierId}) => support[method](tierId),
    onSuccess(result, {method}) {
      if (result.status === 'success') {
        handleSuccess(method, result);
      } else if (result.status === 'failed') {
        showToast(result.message || t('failure'));
      }
    },
    onError: () => showToast(t('failure')),
  });

  function startTransaction(transaction) {
    // A second tap can arrive before the render that disables the buttons.
    if (queryClient.isMutating({mutationKey: MUTATION_KEY}) === 0) {
      mutate(transaction);
    }
  }

  return {startTransaction, pendingTransaction: isPending ? variables : null};
}
