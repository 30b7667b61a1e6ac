const en = {
  signIn: 'Sign in',
  tagline: 'Top up from home, pay with a scan, and see every meal.',
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  passwordRule: 'At least 10 characters, including a letter and a digit',
  name: 'Your name',
  consent: 'I have read and accept the privacy notice',
  readNotice: 'Read the privacy notice',
  language: 'Language',
  toSignIn: 'Back to sign in',
  signedOut: {
    expired: 'Your session has ended. Sign in again.',
    deleted:
      'Your account is closed. Your personal data will be erased within 30 days.',
    passwordReset: 'Your password is changed. Sign in with the new one.',
  },
  code: {
    title: 'Check your email',
    sentTo: 'We sent a code to {{email}}. It works for 10 minutes.',
    sent: 'We sent you a code by email. It works for 10 minutes.',
    label: '6-digit code',
    verify: 'Verify',
    resend: 'Resend the code',
    resent: 'A new code is on its way',
    startAgain: 'Start again',
  },
  register: {
    title: 'Register',
    link: 'New parent? Register',
    intro:
      'This creates a parent account. Students and staff are invited by their school.',
    submit: 'Create account',
  },
  forgot: {
    title: 'Forgot password',
    link: 'Forgot password?',
    intro:
      'Enter your email address, and we will send you a link to choose a new password.',
    submit: 'Send the link',
    sent: 'If {{email}} has an account, a link is on its way. Look in your spam folder too.',
  },
  reset: {
    title: 'Reset password',
    intro: 'Choose a new password. This signs you out on every device.',
    submit: 'Change password',
    askAgain: 'Ask for a new link',
  },
  invitation: {
    title: 'Join your school',
    intro:
      'Your school has invited you. Choose a password to open your account.',
  },
  demo: {
    title: 'Demo accounts',
    hint: 'Choose one to sign in. The password is {{password}}.',
    parent: 'Parent',
    student: 'Student',
    staff: 'Counter staff',
    admin: 'School admin',
    admin2: 'Admin of a second school',
    mail: 'This is a demo, so no email leaves it. Read yours in the demo mailbox.',
    openMail: 'Open the demo mailbox',
  },
};

const fr: typeof en = {
  signIn: 'Connexion',
  tagline: 'Rechargez de chez vous, payez d’un scan et suivez chaque repas.',
  email: 'E-mail',
  password: 'Mot de passe',
  newPassword: 'Nouveau mot de passe',
  passwordRule: 'Au moins 10 caractères, dont une lettre et un chiffre',
  name: 'Votre nom',
  consent: 'J’ai lu et j’accepte la notice de confidentialité',
  readNotice: 'Lire la notice de confidentialité',
  language: 'Langue',
  toSignIn: 'Retour à la connexion',
  signedOut: {
    expired: 'Votre session a pris fin. Reconnectez-vous.',
    deleted:
      'Votre compte est fermé. Vos données personnelles seront effacées sous 30 jours.',
    passwordReset:
      'Votre mot de passe est modifié. Connectez-vous avec le nouveau.',
  },
  code: {
    title: 'Votre code',
    sentTo: 'Nous avons envoyé un code à {{email}}. Il est valable 10 minutes.',
    sent: 'Nous vous avons envoyé un code par e-mail. Il est valable 10 minutes.',
    label: 'Code à 6 chiffres',
    verify: 'Vérifier',
    resend: 'Renvoyer le code',
    resent: 'Un nouveau code est en route',
    startAgain: 'Recommencer',
  },
  register: {
    title: 'Inscription',
    link: 'Nouveau parent ? S’inscrire',
    intro:
      'Vous créez un compte parent. Les élèves et le personnel sont invités par leur école.',
    submit: 'Créer le compte',
  },
  forgot: {
    title: 'Mot de passe oublié',
    link: 'Mot de passe oublié ?',
    intro:
      'Saisissez votre adresse e-mail : vous recevrez un lien pour choisir un nouveau mot de passe.',
    submit: 'Envoyer le lien',
    sent: 'Si {{email}} a un compte, un lien est en route. Regardez aussi dans vos courriers indésirables.',
  },
  reset: {
    title: 'Changer de mot de passe',
    intro:
      'Choisissez un nouveau mot de passe. Tous vos appareils seront déconnectés.',
    submit: 'Modifier le mot de passe',
    askAgain: 'Demander un nouveau lien',
  },
  invitation: {
    title: 'Rejoindre votre école',
    intro:
      'Votre école vous invite. Choisissez un mot de passe pour ouvrir votre compte.',
  },
  demo: {
    title: 'Comptes de démo',
    hint: 'Choisissez-en un pour vous connecter. Le mot de passe est {{password}}.',
    parent: 'Parent',
    student: 'Élève',
    staff: 'Personnel du comptoir',
    admin: 'Administration',
    admin2: 'Administration d’une autre école',
    mail: 'Ceci est une démo : aucun e-mail n’en sort. Lisez le vôtre dans sa boîte de réception.',
    openMail: 'Ouvrir la boîte de la démo',
  },
};

export const auth = { en, fr };
