// A change of meaning here needs a new PRIVACY_NOTICE_VERSION in the contract.
const en = {
  title: 'Privacy notice',
  version: 'Version {{version}}',
  sections: {
    who: {
      title: 'Who holds your data',
      text: 'Your school, or the body that runs its cafeteria, is responsible for it. You can reach them through Contact support in your account, or at the school office.',
    },
    what: {
      title: 'What is held',
      text: 'About you: your name, email address, language, a hash of your password, your signed-in devices, your messages to support, and when you accepted this notice. About a student: name, class, school id, card number, balance, meals and payments.',
    },
    why: {
      title: 'What it is for',
      text: 'To run the cafeteria account that you ask for, to send you codes, receipts and alerts, and to keep the accounts that the law requires. It is not sold or used for advertising, and the app has no trackers.',
    },
    access: {
      title: 'Who sees it',
      text: 'A student’s balance, meals and amounts are seen by the student, their linked guardians and their school’s staff. Who made an online payment is seen only by the payer and the staff. The school’s payment provider and email service receive what they need to take a payment or deliver a message.',
    },
    cards: {
      title: 'Your bank card',
      text: 'You enter card details only on the payment provider’s own page. They are never stored on your phone or on the cafeteria’s server.',
    },
    device: {
      title: 'On this device',
      text: 'The app keeps your session, and a copy of what you last looked at for use offline. Signing out removes both. The camera is used only by staff, to read codes, and no picture is kept.',
    },
    retention: {
      title: 'How long it is kept',
      text: 'For as long as you have an account. If you ask for deletion, the account closes at once and your personal data is erased within 30 days. Transactions stay in the school’s accounts, without your name. A student’s record is erased by the school, on request, after they leave.',
    },
    rights: {
      title: 'Your rights',
      text: 'In Account you can correct your name, download your data and request its deletion. Ask the school to correct a student’s record, or to restrict or object to a use. You may also complain to your country’s data protection authority.',
    },
  },
};

const fr: typeof en = {
  title: 'Vie privée',
  version: 'Notice de confidentialité, version {{version}}',
  sections: {
    who: {
      title: 'Qui détient vos données',
      text: 'Votre école, ou l’organisme qui gère sa cantine, en est responsable. Vous pouvez les joindre par « Contacter l’assistance » dans votre compte, ou au secrétariat.',
    },
    what: {
      title: 'Ce qui est conservé',
      text: 'Vous concernant : nom, adresse e-mail, langue, empreinte du mot de passe, appareils connectés, messages à l’assistance et date d’acceptation de cette notice. Concernant un élève : nom, classe, identifiant scolaire, numéro de carte, solde, repas et paiements.',
    },
    why: {
      title: 'À quoi elles servent',
      text: 'À gérer le compte de cantine que vous demandez, à vous envoyer codes, reçus et alertes, et à tenir la comptabilité exigée par la loi. Elles ne sont ni vendues ni utilisées pour de la publicité, et l’application ne contient aucun traceur.',
    },
    access: {
      title: 'Qui les voit',
      text: 'Le solde, les repas et les montants d’un élève sont visibles de l’élève, de ses responsables liés et du personnel de son école. Seuls le payeur et le personnel voient qui a fait un paiement en ligne. Le prestataire de paiement et le service d’e-mail de l’école reçoivent ce qu’il faut pour encaisser un paiement ou remettre un message.',
    },
    cards: {
      title: 'Votre carte bancaire',
      text: 'Vous ne saisissez votre carte que sur la page du prestataire de paiement. Ses données ne sont jamais conservées sur votre téléphone ni sur le serveur de la cantine.',
    },
    device: {
      title: 'Sur cet appareil',
      text: 'L’application garde votre session et, pour l’usage hors ligne, une copie de ce que vous avez consulté. La déconnexion efface les deux. Seul le personnel utilise la caméra, pour lire les codes, et aucune image n’est conservée.',
    },
    retention: {
      title: 'Combien de temps',
      text: 'Tant que vous avez un compte. Si vous en demandez la suppression, il est fermé aussitôt et vos données personnelles sont effacées sous 30 jours. Les opérations restent dans la comptabilité de l’école, sans votre nom. La fiche d’un élève est effacée par l’école, sur demande, après son départ.',
    },
    rights: {
      title: 'Vos droits',
      text: 'Dans Compte, vous pouvez corriger votre nom, télécharger vos données et en demander la suppression. Adressez-vous à l’école pour corriger la fiche d’un élève, limiter un usage ou vous y opposer. Vous pouvez aussi saisir l’autorité de protection des données de votre pays (en France, la CNIL).',
    },
  },
};

export const privacy = { en, fr };
