export const apiErrors = {
  offline: 'No connection. Check your network and try again.',
  timeout: 'The server took too long to answer. Please try again.',
  unavailable: 'The service is unavailable right now. Please try again in a moment.',
  unknown: 'Something went wrong. Please try again.',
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
} as const;
