const en = {
  title: 'Top up',
  topUpChild: 'Top up {{name}}',
  steps: {
    label: 'Step {{step}} of 3: {{name}}',
    amount: 'Amount',
    payment: 'Payment',
    credited: 'Credited',
  },
  amountsFor: 'Usual amounts for {{name}}',
  amountFor: 'Amount for {{name}}',
  limits: 'From {{min}} to {{max}}',
  lastAmount: 'Last time: {{amount}}',
  newBalance: 'New balance',
  addSibling: 'Add {{name}}',
  removeSibling: 'Remove {{name}} from this payment',
  siblingsHint: 'Top up another child in the same payment',
  pay: 'Pay',
  payAmount: 'Pay {{amount}}',
  secure:
    'No fee. You enter your card on the payment provider’s page: this app never sees it.',
  needsConnection: 'Topping up needs a connection.',
  unavailable: {
    title: 'Online top-up is not available',
    noProvider:
      '{{school}} does not take payments online. Top up at the cafeteria counter.',
    archived: '{{name}} has left the school, so the account takes no money.',
  },
  unfinished: {
    title: 'Before you pay again',
    hint: 'Check what you have already started, so that you do not pay twice.',
    another: 'Make another payment',
    summary: '{{amount}} for {{names}}',
    unanswered: 'Your payment did not start',
    unansweredHint: 'You have not been charged. It is safe to try again.',
    discard: 'Drop this payment',
  },
  opening: 'Opening the secure payment page…',
  noBrowser:
    'The payment page could not be opened. Check that a browser is installed',
  blocked:
    'Your browser blocked the payment page. Allow pop-ups for this site, then open it again.',
  payment: {
    title: 'Payment',
    status: { pending: 'Pending', succeeded: 'Success', failed: 'Failed' },
    total: 'Total',
    reference: 'Payment reference',
    open: 'Open the payment page',
    reopened: 'Pay on the page that opened. The result will show here.',
    receipt: 'View receipt',
    receiptFor: 'View receipt for {{name}}',
    newBalanceOf: 'New balance for {{name}}',
  },
  states: {
    starting: {
      title: 'The payment has not started',
      message:
        'The payment service did not answer. You have not been charged, and it is safe to try again.',
    },
    awaiting_payment: {
      title: 'Waiting for your payment',
      message:
        'Finish on the secure payment page. If you closed it, open it again: it is the same payment, and cannot be charged twice.',
    },
    processing: {
      title: 'Waiting for your bank',
      message:
        'Your bank has not answered yet. Do not pay again. You can leave: we will email you when the money arrives.',
    },
    paid_unconfirmed: {
      title: 'Paid, waiting for confirmation',
      message:
        'Your payment went through. Do not pay again. The balance changes as soon as the payment service confirms it, and the school is told if that is slow.',
    },
    being_checked: {
      title: 'Your payment is being checked',
      message:
        'What the payment service reported does not match this top-up, so the school is looking into it. Do not pay again.',
    },
    declined: {
      title: 'Your card was declined',
      message:
        'Nothing was credited, and the balance has not changed. Your bank may still show the amount as a hold, which it releases within a few days.',
    },
    not_completed: {
      title: 'The payment was not completed',
      message:
        'The payment page closed before the payment was finished. Nothing was credited. If your bank shows a hold, it releases it within a few days.',
    },
    closed_by_school: {
      title: 'The school closed this payment',
      message:
        'The school checked it and settled it outside the app, so nothing was credited here. Ask the school if you have not heard from it.',
    },
    succeeded: {
      title: 'Your payment has arrived',
      message: 'It can be spent at once. Your receipt is sent by email too.',
    },
  },
  move: {
    title: 'Move money',
    from: 'From',
    to: 'To',
    amount: 'Amount',
    whole: 'Whole balance: {{amount}}',
    balanceAfter: '{{name}} will have',
    submit: 'Move money',
    done: '{{amount}} moved to {{name}}',
    needsConnection: 'Moving money needs a connection.',
    nobody: 'Nobody to move money to',
    nobodyHint: 'Money moves between two of your children at the same school.',
  },
};

const fr: typeof en = {
  title: 'Recharger',
  topUpChild: 'Recharger le compte de {{name}}',
  steps: {
    label: 'Étape {{step}} sur 3 : {{name}}',
    amount: 'Montant',
    payment: 'Paiement',
    credited: 'Crédité',
  },
  amountsFor: 'Montants habituels pour {{name}}',
  amountFor: 'Montant pour {{name}}',
  limits: 'De {{min}} à {{max}}',
  lastAmount: 'Dernière fois : {{amount}}',
  newBalance: 'Nouveau solde',
  addSibling: 'Ajouter {{name}}',
  removeSibling: 'Retirer {{name}} de ce paiement',
  siblingsHint: 'Rechargez pour un autre enfant dans le même paiement',
  pay: 'Payer',
  payAmount: 'Payer {{amount}}',
  secure:
    'Sans frais. Vous saisissez votre carte sur la page du prestataire de paiement : l’application ne la voit jamais.',
  needsConnection: 'Il faut une connexion pour recharger.',
  unavailable: {
    title: 'La recharge en ligne n’est pas disponible',
    noProvider:
      '{{school}} n’accepte pas les paiements en ligne. Rechargez au comptoir de la cantine.',
    archived:
      '{{name}} a quitté l’école : son compte ne peut plus être rechargé.',
  },
  unfinished: {
    title: 'Avant de payer à nouveau',
    hint: 'Vérifiez ce que vous avez déjà commencé, pour ne pas payer deux fois.',
    another: 'Faire un autre paiement',
    summary: '{{amount}} pour {{names}}',
    unanswered: 'Votre paiement n’a pas démarré',
    unansweredHint: 'Rien n’a été débité. Vous pouvez réessayer sans risque.',
    discard: 'Abandonner ce paiement',
  },
  opening: 'Ouverture de la page de paiement sécurisée…',
  noBrowser:
    'La page de paiement n’a pas pu s’ouvrir. Vérifiez qu’un navigateur est installé',
  blocked:
    'Votre navigateur a bloqué la page de paiement. Autorisez les fenêtres de ce site, puis rouvrez-la.',
  payment: {
    title: 'Paiement',
    status: { pending: 'En attente', succeeded: 'Réussi', failed: 'Échec' },
    total: 'Total',
    reference: 'Référence du paiement',
    open: 'Ouvrir la page de paiement',
    reopened:
      'Payez sur la page qui s’est ouverte. Le résultat s’affichera ici.',
    receipt: 'Voir le reçu',
    receiptFor: 'Voir le reçu de {{name}}',
    newBalanceOf: 'Nouveau solde de {{name}}',
  },
  states: {
    starting: {
      title: 'Le paiement n’a pas démarré',
      message:
        'Le service de paiement n’a pas répondu. Rien n’a été débité, vous pouvez réessayer sans risque.',
    },
    awaiting_payment: {
      title: 'En attente de votre paiement',
      message:
        'Terminez sur la page de paiement sécurisée. Si vous l’avez fermée, rouvrez-la : c’est le même paiement, il ne peut pas être débité deux fois.',
    },
    processing: {
      title: 'En attente de votre banque',
      message:
        'Votre banque n’a pas encore répondu. Ne payez pas à nouveau. Vous pouvez partir : un e-mail vous préviendra quand l’argent sera arrivé.',
    },
    paid_unconfirmed: {
      title: 'Payé, en attente de confirmation',
      message:
        'Votre paiement est passé. Ne payez pas à nouveau. Le solde changera dès que le service de paiement l’aura confirmé, et l’école sera prévenue si cela tarde.',
    },
    being_checked: {
      title: 'Votre paiement est en cours de vérification',
      message:
        'La réponse du service de paiement ne correspond pas à cette recharge : l’école s’en occupe. Ne payez pas à nouveau.',
    },
    declined: {
      title: 'Votre carte a été refusée',
      message:
        'Rien n’a été crédité et le solde n’a pas changé. Votre banque peut encore afficher le montant comme réservé : elle le libère sous quelques jours.',
    },
    not_completed: {
      title: 'Le paiement n’a pas abouti',
      message:
        'La page de paiement s’est fermée avant la fin. Rien n’a été crédité. Si votre banque affiche un montant réservé, elle le libère sous quelques jours.',
    },
    closed_by_school: {
      title: 'L’école a clos ce paiement',
      message:
        'L’école l’a vérifié et réglé hors de l’application : rien n’a été crédité ici. Contactez-la si vous êtes sans nouvelles.',
    },
    succeeded: {
      title: 'Votre paiement est arrivé',
      message:
        'La somme est utilisable tout de suite. Le reçu vous est aussi envoyé par e-mail.',
    },
  },
  move: {
    title: 'Transférer',
    from: 'De',
    to: 'Vers',
    amount: 'Montant',
    whole: 'Tout le solde : {{amount}}',
    balanceAfter: '{{name}} aura',
    submit: 'Transférer',
    done: 'Transfert de {{amount}} vers {{name}} effectué',
    needsConnection: 'Il faut une connexion pour transférer.',
    nobody: 'Aucun destinataire possible',
    nobodyHint:
      'Un transfert se fait entre deux de vos enfants inscrits dans la même école.',
  },
};

export const topup = { en, fr };
