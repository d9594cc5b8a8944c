export const auth = {
  email: 'E-mail',
  emailPlaceholder: 'name@example.com',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  signIn: {
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
    useCode: 'E-mail me a code',
    sendingCode: 'Sending the code',
    createAccount: 'Create an account',
  },
  signUp: {
    title: 'Create your account',
    accountType: 'How you’ll use Siteroll',
    accountTypes: {
      owner: {
        title: 'I manage sites',
        description: 'Properties, events or projects',
      },
      member: {
        title: 'I’m joining a team',
        description: 'Someone invites me to their site',
      },
    },
    name: 'Your name',
    signIn: 'I already have an account',
  },
  code: {
    title: 'Check your e-mail',
    message: 'We sent a six-digit code to {{email}}.\nIt works for 10 minutes.',
    label: 'Code',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
  },
  reset: {
    title: 'Reset your password',
    newPassword: 'New password',
    submit: 'Save and sign in',
  },
  signOut: {
    title: 'Sign out?',
    confirm: 'Sign out',
    everywhereTitle: 'Sign out on every device, this one too?',
    pending_one:
      '{{count, number}} change hasn’t been sent yet. It stays on this phone, and sends when you next sign in as {{email}}.',
    pending_other:
      '{{count, number}} changes haven’t been sent yet. They stay on this phone, and send when you next sign in as {{email}}.',
  },
} as const;
