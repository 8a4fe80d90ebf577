import { useMemberships } from '../../hooks/useMe';
import { StackHeader, TabHeader } from '../ui';

/** The header of Help and Settings: tabs for a member, and screens above Join for a user without a building. */
export function TabOrStackHeader({ title, caption }: { title: string; caption?: string }) {
  return useMemberships().length > 0 ? (
    <TabHeader title={title} overline={caption} />
  ) : (
    <StackHeader title={title} subtitle={caption} />
  );
}
