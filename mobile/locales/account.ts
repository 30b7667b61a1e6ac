const en = {
  title: 'Account',
  role: 'Role',
  roles: {
    parent: 'Parent',
    student: 'Student',
    staff: 'Staff',
    admin: 'School admin',
  },
  preferences: 'Preferences',
  help: 'Help and privacy',
  editName: 'Edit name',
  signOut: 'Sign out',
  download: 'Download my data',
  downloadName: 'my-cafeteria-data.json',
  alerts: {
    label: 'Notifications',
    hint: 'Low-balance alerts',
    blocked: 'Off in system settings',
    emailOnly: 'Alerts still reach you by email.',
    allow: 'Allow',
    openSettings: 'Open settings',
    channel: 'Low balance',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    note: 'Your other devices will be signed out.',
    changed: 'Password changed',
  },
  support: {
    title: 'Contact support',
    intro:
      'Ask a question or make a suggestion. The answer will go to {{email}}.',
    child: 'Which child is it about?',
    subject: 'Subject',
    body: 'Message',
    submit: 'Send',
    sent: 'Message sent',
    sentDetail: 'Thank you. The answer will go to {{email}}.',
  },
  deletion: {
    title: 'Request data deletion',
    effect:
      'Your account closes at once, and your personal data is erased within 30 days. Transactions stay in the school’s accounts, without your name.',
    balances: 'Money left on account',
    balancesNote:
      'Deletion does not refund it. It stays on the student’s account, so ask the school first if you want it back.',
    refundSubject: 'Refund of the remaining balance',
    askRefund: 'Ask for a refund',
    submit: 'Delete my account',
    question: 'Delete your account?',
    warning: 'This cannot be undone.',
    confirm: 'Delete',
  },
};

const fr: typeof en = {
  title: 'Compte',
  role: 'Rôle',
  roles: {
    parent: 'Parent',
    student: 'Élève',
    staff: 'Personnel',
    admin: 'Administration',
  },
  preferences: 'Préférences',
  help: 'Aide et vie privée',
  editName: 'Modifier le nom',
  signOut: 'Se déconnecter',
  download: 'Télécharger mes données',
  downloadName: 'mes-donnees-cantine.json',
  alerts: {
    label: 'Notifications',
    hint: 'Alertes de solde bas',
    blocked: 'Désactivées dans les réglages du système',
    emailOnly: 'Les alertes vous parviennent toujours par e-mail.',
    allow: 'Autoriser',
    openSettings: 'Ouvrir les réglages',
    channel: 'Solde bas',
  },
  password: {
    title: 'Modifier le mot de passe',
    current: 'Mot de passe actuel',
    note: 'Vos autres appareils seront déconnectés.',
    changed: 'Mot de passe modifié',
  },
  support: {
    title: 'Contacter l’assistance',
    intro:
      'Posez une question ou faites une suggestion. La réponse sera envoyée à {{email}}.',
    child: 'De quel enfant s’agit-il ?',
    subject: 'Objet',
    body: 'Message',
    submit: 'Envoyer',
    sent: 'Message envoyé',
    sentDetail: 'Merci. La réponse sera envoyée à {{email}}.',
  },
  deletion: {
    title: 'Supprimer mes données',
    effect:
      'Votre compte est fermé aussitôt et vos données personnelles sont effacées sous 30 jours. Les opérations restent dans la comptabilité de l’école, sans votre nom.',
    balances: 'Solde restant',
    balancesNote:
      'La suppression ne le rembourse pas. Il reste sur le compte de l’élève : pour le récupérer, adressez-vous d’abord à l’école.',
    refundSubject: 'Remboursement du solde restant',
    askRefund: 'Demander un remboursement',
    submit: 'Supprimer mon compte',
    question: 'Supprimer votre compte ?',
    warning: 'Cette action est définitive.',
    confirm: 'Supprimer',
  },
};

export const account = { en, fr };
