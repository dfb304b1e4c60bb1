import type { ReactNode } from 'react';

export function CommunityInvitationCard(): ReactNode {
  return null;
}
