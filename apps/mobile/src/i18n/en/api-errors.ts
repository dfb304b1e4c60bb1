export const apiErrors = {
  offline: 'No connection. Check your network and try again.',
  timeout: 'The server took too long to answer. Please try again.',
  unavailable: 'The service is unavailable right now. Please try again in a moment.',
  unknown: 'Something went wrong. Please try again.',
  invalidEmail: 'We cannot send e-mail to this address. Check it for typing mistakes.',
  retryAfter_one: 'Too many attempts. Try again in a minute.',
  retryAfter_other: 'Too many attempts. Try again in {{count}} minutes.',
  codes: {
    invalid_request: 'This was not accepted. Check it and try again.',
    invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
    incorrect_password: 'That password is not right.',
    invalid_credentials:
      'The address and password do not match. Try again, or sign in with a code.',
    unauthenticated: 'Your session has ended. Please sign in again.',
    forbidden: 'You do not have permission to do this.',
    email_unverified: 'Confirm your e-mail address first.',
    profile_unpublished: 'Publish your profile to use the community.',
    account_suspended: 'Your access to the community is suspended. Your diary is not affected.',
    not_found: 'This is no longer available.',
    email_taken: 'This address already has an account.',
    payload_too_large: 'This is too long to send.',
    rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
    internal_error: '$t(unavailable)',
    service_unavailable: '$t(unavailable)',
  },
  states: {
    offline: {
      title: 'No connection',
      message: 'Check your network and try again. Your diary works without one.',
    },
    timeout: {
      title: 'This is taking too long',
      message: 'The server did not answer. Your connection may be slow.',
    },
    unavailable: { title: 'This could not be loaded', message: '$t(unavailable)' },
    rate_limited: { title: 'Time for a short break', message: '$t(codes.rate_limited)' },
    forbidden: { title: 'No access', message: 'You do not have permission to see this.' },
    not_found: {
      title: 'No longer available',
      message: 'It may have been unpublished or deleted.',
    },
    unauthenticated: {
      title: 'Sign in to continue',
      message: 'Your session has ended. Your diary is still on this phone.',
      action: 'Sign in',
    },
    profile_unpublished: {
      title: 'Your profile is not published',
      message: '$t(codes.profile_unpublished)',
      action: 'Publish profile',
    },
    account_suspended: {
      title: 'Your access is suspended',
      message:
        'The moderators have closed the community to this account. Your diary is not affected.',
      action: 'Guidelines and contact',
    },
  },
} as const;
