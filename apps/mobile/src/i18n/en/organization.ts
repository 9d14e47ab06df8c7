export const organization = {
  title: 'Organisation',
  rename: 'Rename organisation',
  memberCount_one: '{{count, number}} member',
  memberCount_other: '{{count, number}} members',
  sharedTokens: 'shared tokens left',
  healthcare: 'Healthcare',
  planEnded:
    'The Enterprise plan has ended. Until the owner renews it, members use their own plans and single sign-on is off.',
  privacy: 'Admins can see who did what and when. They never see translations, files or messages.',
  name: {
    label: 'Organisation name',
    invalid: 'Enter a name of up to 80 characters.',
  },
  roles: {
    owner: 'Owner',
    admin: 'Admin',
    member: 'Member',
  },
  adminOnly: {
    title: 'For admins only',
    message: 'Ask an admin of your organisation if you need access.',
  },
  create: {
    title: 'Bring your team to Tolka',
    message:
      'Your Enterprise plan includes an organisation. Create it, then invite your colleagues.',
    upgradeMessage:
      'Organisations come with the Enterprise plan. To join one, ask its admin to invite your email address.',
    action: 'Create organisation',
    submit: 'Create',
    benefits: {
      pool: {
        title: 'One pool of tokens',
        message: 'Members need no plan of their own',
      },
      sso: {
        title: 'Single sign-on',
        message: 'With any OpenID Connect provider',
      },
      audit: {
        title: 'A record of every access',
        message: 'Who did what and when, with no content',
      },
    },
  },
  received: {
    waiting: 'You have an invitation',
    title: 'Join {{name}}',
    from: {
      member: 'Invited by {{email}}',
      admin: 'Invited as an admin by {{email}}',
    },
    terms:
      'You’ll use the organisation’s tokens. Any plan of your own stays as it is. Admins will see a log of your activity, but never your content.',
    healthcare:
      'Joining makes this a healthcare account for good: it locks when idle, and its records are kept for six years.',
    accept: 'Join',
    decline: 'Decline',
    joined: 'You joined {{name}}',
  },
  invite: {
    action: 'Invite a member',
    hint: 'They get an email and have 14 days to join.',
    submit: 'Send invitation',
    sent: 'Invitation sent',
    pending: 'Invited',
    expires: '{{role}} · expires {{date}}',
    title: 'Invitation',
    resend: 'Send again',
    cancel: 'Cancel invitation',
    cancelled: 'Invitation cancelled',
  },
  members: {
    title: 'Members',
    search: 'Search members',
    noMatch: 'No member matches your search.',
    more: 'Search to find the other members.',
    you: '{{name}} (you)',
    usage: '{{tokens}} used in the last 30 days',
    ownerHint:
      'The owner’s plan pays for the organisation, so the owner is always an admin and can’t leave.',
    makeAdmin: 'Make an admin',
    makeMember: 'Remove admin role',
    adminHint: 'Admins manage members and single sign-on, and read the audit log.',
    resignTitle: 'Remove your own admin role?',
    resignMessage: 'Only another admin can give it back.',
    roleChanged: 'Role changed',
    remove: 'Remove from organisation',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'They lose the shared tokens and single sign-on at once. Their account and history stay theirs.',
    removeConfirm: 'Remove',
    removed: '{{name}} was removed',
  },
  departure: {
    action: 'Leave organisation',
    title: 'Leave {{name}}?',
    message:
      'You keep your history, and go back to your own plan. To return, you’ll need a new invitation.',
    confirm: 'Leave',
    done: 'You left {{name}}',
  },
  deletion: {
    action: 'Delete organisation',
    title: 'Delete {{name}}?',
    message:
      'Every member loses the shared tokens and single sign-on, and keeps their own history. Export the audit log first: you can’t open it afterwards.',
    confirm: 'Delete',
    done: '{{name}} was deleted',
  },
  errors: {
    enterprise_required: 'This needs an active Enterprise plan.',
    already_member: 'That person is already a member.',
    in_organization: 'You’re already in an organisation. Leave it first to join another.',
    owner_required: 'Your organisation needs its owner. Remove its members or delete it first.',
  },
};
