import { create } from 'zustand';
import { useAppNavigation } from '../../utils/useAppNavigation';

/** Kept out of the Code screen's address, which browsers remember. */
export const useCodeRecipient = create<{ email?: string }>(() => ({}));

/** What follows a password that was accepted: the screen for the emailed code. */
export function useChallenge(): (
  challenge: { challengeId: string },
  sent: { email: string },
) => void {
  const navigation = useAppNavigation();
  return ({ challengeId }, { email }) => {
    useCodeRecipient.setState({ email });
    navigation.navigate('Code', { challengeId });
  };
}
