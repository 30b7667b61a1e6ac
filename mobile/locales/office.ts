const en = {
  menu: {
    title: 'Office',
    waiting: '{{number}} waiting',
  },
  price: {
    message: 'It applies from the next scan. Earlier meals keep their price.',
    done: 'The meal price is now {{amount}}',
  },
  students: {
    search: 'Name, class, card or ID',
    show: 'Students to show',
    active: 'Active',
    archived: 'Archived',
    add: 'Add',
    import: 'Import',
    print: 'Print',
    none: 'No students yet',
    noneHelp: 'Import the school’s list, or add students one by one.',
    noneArchived: 'No archived students',
    noneArchivedHelp: 'Students who have left the school are kept here.',
  },
  form: {
    newTitle: 'New student',
    editTitle: 'Edit student',
    firstName: 'First name',
    lastName: 'Last name',
    className: 'Class',
    externalId: 'Student ID',
    externalIdHint:
      'Optional. The school’s own number, on which imports match.',
    cardCode: 'Card number',
    newCardHint:
      'Enter or scan an existing card, or leave empty for a new one.',
    cardHint: 'Enter or scan another card to replace this one.',
  },
  record: {
    edit: 'Edit',
    archivedNotice:
      'This student is archived, and can have no meals or top-ups.',
    erasedNotice:
      'This student’s personal details were erased. The entries stay for the accounts.',
    entries: 'Entries',
    allEntries: 'All entries',
    noEntries: 'No entries yet',
    noEntriesHelp: 'Meals and top-ups will appear here.',
    money: 'Money',
    access: 'Card and account',
    printCard: 'Print the card',
    reissue: 'Issue a new card',
    reissueTitle: 'Issue a new card?',
    reissueMessage: 'Card {{card}} stops working at once.',
    reissued: 'New card issued. Print it for the student',
    invite: 'Invite the student',
    inviteHelp: 'An account shows the student a QR code and their own meals.',
    hasAccount: 'The student has an account',
    leaving: 'Leaving the school',
    archive: 'Archive',
    archiveTitle: 'Archive {{name}}?',
    archiveMessage:
      'Meals and top-ups stop. Guardians still see the history, and the balance of {{balance}} stays until it is refunded or moved.',
    archived: 'Student archived',
    restore: 'Restore',
    restored: 'Student restored',
    erase: 'Erase personal details',
    eraseTitle: 'Erase the details of {{name}}?',
    eraseMessage:
      'The name, card, account and guardian links are removed for good. The entries stay, with no name.',
    eraseAction: 'Erase for good',
    erased: 'Personal details erased',
  },
  guardians: {
    title: 'Guardians',
    none: 'No guardian is linked yet. Give each one a link code.',
    remove: 'Remove',
    removeNamed: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'They will no longer see this student. Linking again takes a new code.',
    removed: 'Guardian removed',
    newCode: 'New link code',
    codeTitle: 'Link code',
    codeHelp:
      'One guardian can enter it in the app, once, until {{date}}. It is not shown again.',
    printLetter: 'Print a letter with a link code',
  },
  payout: {
    title: 'Pay out in cash',
    message: 'Record cash handed back from the balance of {{name}}.',
    hint: 'The balance is {{balance}}.',
    action: 'Record the payout',
    done: '{{amount}} paid out',
  },
  move: {
    title: 'Move money',
    from: 'From',
    to: 'To',
    action: 'Move the money',
    done: '{{amount}} moved',
  },
  invite: {
    email: 'Email',
    action: 'Send the invitation',
    done: 'Invitation sent to {{email}}',
  },
  import: {
    title: 'Import students',
    help: 'Choose the school’s list, saved as CSV: 10,000 rows and 5 MB at most. You see a preview before anything changes.',
    columns:
      'It needs columns for Student ID, First name and Last name. Class, Card and Opening balance are optional.',
    known:
      'Students are matched by their ID. A known student keeps their card and balance.',
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    create: 'New',
    update: 'Updated',
    unchanged: 'No change',
    problems: 'Problems',
    line: 'Line {{line}}',
    blocked:
      'Nothing is imported while a problem remains. Correct these lines in the file, then choose it again.',
    namesChanged:
      'Some IDs are known under another name. A spreadsheet may have turned 00042 into 42, so check each one.',
    confirmNames: 'These are the same students. Use the new names',
    nothingNew: 'This list changes nothing.',
    action: 'Import the list',
    doneTitle: 'The list is imported',
    doneMessage: 'New: {{created}} · Updated: {{updated}}',
  },
  print: {
    title: 'Print cards and letters',
    everyone: 'All classes ({{number}})',
    cards: 'Cards',
    cardsHelp: 'A barcode card for each student, to cut out.',
    cardsAction: 'Print the cards',
    cardsFile: 'cards',
    letters: 'Letters',
    lettersHelp:
      'A letter for each family, with a new link code that works once, for 14 days.',
    lettersAction: 'Print the letters',
    lettersFile: 'letters',
  },
  team: {
    title: 'Staff',
    invite: 'Invite a colleague',
    inviteHelp: 'They get an email with a link to choose a password.',
    makeAdmin: 'Admin: also manages students, staff and refunds',
    admin: 'Admin',
    you: 'You',
    invited: 'Invited',
    disabled: 'Disabled',
    withdraw: 'Withdraw',
    withdrawTitle: 'Withdraw the invitation to {{name}}?',
    withdrawMessage: 'The link in their email stops working.',
    withdrawDone: 'Invitation withdrawn',
    disable: 'Disable',
    disableTitle: 'Disable {{name}}?',
    disableMessage: 'They are signed out at once, and cannot sign in again.',
    disableDone: 'Account disabled',
    enable: 'Enable',
    enableTitle: 'Enable {{name}}?',
    enableMessage: 'They can sign in again with their password.',
    enableDone: 'Account enabled',
  },
  attention: {
    title: 'Needs attention',
    none: 'Nothing needs attention',
    noneHelp: 'Payment problems and money to give back will appear here.',
    since: 'Since {{date}}',
    reference: 'Reference {{reference}}',
    todo: 'What to do',
    openEntry: 'See the entry',
    resolve: 'Mark as settled',
    resolveTitle: 'Mark this as settled?',
    resolveMessage: 'It leaves this list for good. No balance changes.',
    resolveMismatch:
      'This ends the payment for good, and nothing is credited. Have you refunded it at the provider, or recorded a counter top-up?',
    resolved: 'Marked as settled',
    kinds: {
      paid_unconfirmed: {
        title: 'Paid, but not confirmed',
        happened:
          'The provider has the money, but its confirmation has not reached us, so nothing is credited yet.',
        todo: 'In the provider’s dashboard, resend this payment’s webhook. It is then credited by itself: do not record a top-up.',
      },
      mismatch: {
        title: 'Payment does not match',
        happened:
          'The provider’s amount, currency or status is not what the parent was asked for. Nothing was credited.',
        todo: 'First refund the payment at the provider, or record a counter top-up for what was received. Then mark it as settled, which ends the payment for good with no credit.',
      },
      unknown_payment: {
        title: 'Unknown payment',
        happened:
          'The provider reports a paid payment that is not in our books, as can happen after a backup is restored.',
        todo: 'Find the payer at the provider by this reference. Refund it there or record a counter top-up, then mark it as settled.',
      },
      dispute_open: {
        title: 'Payment disputed',
        happened:
          'The payer’s bank is disputing this payment. Until it decides, no refund, payout or transfer can leave these accounts.',
        todo: 'Answer the dispute in the provider’s dashboard. This closes by itself once it is decided.',
      },
      dispute_review: {
        title: 'Dispute to review',
        happened: 'A dispute expired, or was won after it had been lost.',
        todo: 'Check at the provider who has the money. Record a counter top-up if the student is owed it, then mark this as settled.',
      },
      refund_unconfirmed: {
        title: 'Refund not confirmed',
        happened:
          'The amount has left the balance, but the provider has not confirmed the refund.',
        todo: 'Check the refund in the provider’s dashboard, and do not send it again. If it fails, the balance is restored by itself.',
      },
      shortfall: {
        title: 'Shortfall',
        happened:
          'Money had to be taken back, but this much of it was already spent.',
        todo: 'Collect it from the family or write it off, then mark it as settled.',
      },
      archived_balance: {
        title: 'Balance of a student who left',
        happened: 'This archived student still has money on their account.',
        todo: 'Open the student to refund an online top-up, pay out in cash, or move the money to a sibling.',
      },
    },
  },
  inbox: {
    title: 'Inbox',
    show: 'Messages to show',
    open: 'Waiting',
    answered: 'Answered',
    none: 'No messages here',
    noneHelp: 'Families and staff write from Contact support, in Account.',
    message: 'Message',
    gone: 'This message is no longer in this list',
    goneHelp: 'A colleague may have answered it. Look under Answered.',
    reply: 'Reply',
    replyHint: 'It is emailed to {{email}}.',
    send: 'Send the reply',
    sent: 'Reply sent',
  },
};

const fr: typeof en = {
  menu: {
    title: 'Secrétariat',
    waiting: '{{number}} en attente',
  },
  price: {
    message:
      'Il s’applique dès le prochain passage. Les repas passés gardent leur prix.',
    done: 'Le repas coûte désormais {{amount}}',
  },
  students: {
    search: 'Nom, classe ou numéro',
    show: 'Élèves à afficher',
    active: 'Actifs',
    archived: 'Archivés',
    add: 'Ajouter',
    import: 'Importer',
    print: 'Imprimer',
    none: 'Aucun élève pour l’instant',
    noneHelp: 'Importez la liste de l’école, ou ajoutez les élèves un par un.',
    noneArchived: 'Aucun élève archivé',
    noneArchivedHelp: 'Les élèves qui ont quitté l’école sont conservés ici.',
  },
  form: {
    newTitle: 'Nouvel élève',
    editTitle: 'Modifier l’élève',
    firstName: 'Prénom',
    lastName: 'Nom',
    className: 'Classe',
    externalId: 'Identifiant',
    externalIdHint:
      'Facultatif. Le numéro propre à l’école, qui sert aux imports.',
    cardCode: 'Numéro de carte',
    newCardHint:
      'Saisissez ou scannez une carte existante, ou laissez vide pour en créer une.',
    cardHint: 'Saisissez ou scannez une autre carte pour remplacer celle-ci.',
  },
  record: {
    edit: 'Modifier',
    archivedNotice: 'Cet élève est archivé : ni repas ni recharge.',
    erasedNotice:
      'Les données personnelles de cet élève sont effacées. Les opérations restent pour la comptabilité.',
    entries: 'Opérations',
    allEntries: 'Toutes les opérations',
    noEntries: 'Aucune opération pour l’instant',
    noEntriesHelp: 'Les repas et les recharges apparaîtront ici.',
    money: 'Argent',
    access: 'Carte et compte',
    printCard: 'Imprimer la carte',
    reissue: 'Émettre une nouvelle carte',
    reissueTitle: 'Émettre une nouvelle carte ?',
    reissueMessage: 'La carte {{card}} cesse aussitôt de fonctionner.',
    reissued: 'Nouvelle carte émise. Imprimez-la pour l’élève',
    invite: 'Inviter l’élève',
    inviteHelp:
      'Un compte donne à l’élève un code QR et la liste de ses repas.',
    hasAccount: 'L’élève a un compte',
    leaving: 'Départ de l’école',
    archive: 'Archiver',
    archiveTitle: 'Archiver {{name}} ?',
    archiveMessage:
      'Les repas et les recharges s’arrêtent. Les responsables voient toujours l’historique, et le solde de {{balance}} reste jusqu’à son remboursement ou son transfert.',
    archived: 'Élève archivé',
    restore: 'Réactiver',
    restored: 'Élève réactivé',
    erase: 'Effacer les données personnelles',
    eraseTitle: 'Effacer les données de {{name}} ?',
    eraseMessage:
      'Le nom, la carte, le compte et les liens avec les responsables sont supprimés définitivement. Les opérations restent, sans nom.',
    eraseAction: 'Effacer définitivement',
    erased: 'Données personnelles effacées',
  },
  guardians: {
    title: 'Responsables',
    none: 'Aucun responsable n’est lié. Donnez un code de liaison à chacun.',
    remove: 'Retirer',
    removeNamed: 'Retirer {{name}}',
    removeTitle: 'Retirer {{name}} ?',
    removeMessage:
      'Cette personne ne verra plus cet élève. Il lui faudra un nouveau code pour le lier à nouveau.',
    removed: 'Responsable retiré',
    newCode: 'Nouveau code de liaison',
    codeTitle: 'Code de liaison',
    codeHelp:
      'Un responsable peut le saisir dans l’application, une seule fois, jusqu’au {{date}}. Il ne sera plus affiché.',
    printLetter: 'Imprimer un courrier avec un code',
  },
  payout: {
    title: 'Rembourser en espèces',
    message: 'Enregistrez les espèces rendues sur le solde de {{name}}.',
    hint: 'Le solde est de {{balance}}.',
    action: 'Enregistrer le remboursement',
    done: '{{amount}} remboursés en espèces',
  },
  move: {
    title: 'Transférer de l’argent',
    from: 'De',
    to: 'Vers',
    action: 'Transférer',
    done: '{{amount}} transférés',
  },
  invite: {
    email: 'E-mail',
    action: 'Envoyer l’invitation',
    done: 'Invitation envoyée à {{email}}',
  },
  import: {
    title: 'Importer des élèves',
    help: 'Choisissez la liste de l’école, enregistrée en CSV : 10 000 lignes et 5 Mo au plus. Un aperçu s’affiche avant tout changement.',
    columns:
      'Il lui faut les colonnes Identifiant, Prénom et Nom. Classe, Carte et Solde initial sont facultatives.',
    known:
      'Les élèves sont reconnus à leur identifiant. Un élève connu garde sa carte et son solde.',
    choose: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
    create: 'Nouveau',
    update: 'Modifié',
    unchanged: 'Inchangé',
    problems: 'À revoir',
    line: 'Ligne {{line}}',
    blocked:
      'Rien n’est importé tant qu’il reste un problème. Corrigez ces lignes dans le fichier, puis choisissez-le à nouveau.',
    namesChanged:
      'Certains identifiants sont connus sous un autre nom. Un tableur a pu changer 00042 en 42 : vérifiez chacun.',
    confirmNames: 'Ce sont les mêmes élèves. Utiliser les nouveaux noms',
    nothingNew: 'Cette liste ne change rien.',
    action: 'Importer la liste',
    doneTitle: 'La liste est importée',
    doneMessage: 'Nouveaux : {{created}} · Modifiés : {{updated}}',
  },
  print: {
    title: 'Imprimer cartes et courriers',
    everyone: 'Toutes les classes ({{number}})',
    cards: 'Cartes',
    cardsHelp: 'Une carte à code-barres par élève, à découper.',
    cardsAction: 'Imprimer les cartes',
    cardsFile: 'cartes',
    letters: 'Courriers',
    lettersHelp:
      'Un courrier par famille, avec un nouveau code de liaison valable une fois, pendant 14 jours.',
    lettersAction: 'Imprimer les courriers',
    lettersFile: 'courriers',
  },
  team: {
    title: 'Personnel',
    invite: 'Inviter un collègue',
    inviteHelp:
      'Cette personne reçoit par e-mail un lien pour choisir son mot de passe.',
    makeAdmin:
      'Administrateur : gère aussi les élèves, le personnel et les remboursements',
    admin: 'Administrateur',
    you: 'Vous',
    invited: 'Invité',
    disabled: 'Désactivé',
    withdraw: 'Retirer',
    withdrawTitle: 'Retirer l’invitation de {{name}} ?',
    withdrawMessage: 'Le lien reçu par e-mail cesse de fonctionner.',
    withdrawDone: 'Invitation retirée',
    disable: 'Désactiver',
    disableTitle: 'Désactiver {{name}} ?',
    disableMessage:
      'Cette personne est aussitôt déconnectée et ne peut plus se connecter.',
    disableDone: 'Compte désactivé',
    enable: 'Réactiver',
    enableTitle: 'Réactiver {{name}} ?',
    enableMessage: 'Cette personne peut se reconnecter avec son mot de passe.',
    enableDone: 'Compte réactivé',
  },
  attention: {
    title: 'À traiter',
    none: 'Rien à traiter',
    noneHelp:
      'Les incidents de paiement et les sommes à rendre apparaîtront ici.',
    since: 'Depuis le {{date}}',
    reference: 'Référence {{reference}}',
    todo: 'Que faire',
    openEntry: 'Voir l’opération',
    resolve: 'Marquer comme réglé',
    resolveTitle: 'Marquer comme réglé ?',
    resolveMessage:
      'Ce point quitte définitivement la liste. Aucun solde ne change.',
    resolveMismatch:
      'Le paiement est clos définitivement et rien n’est crédité. L’avez-vous remboursé chez le prestataire, ou avez-vous saisi une recharge au comptoir ?',
    resolved: 'Marqué comme réglé',
    kinds: {
      paid_unconfirmed: {
        title: 'Payé, mais non confirmé',
        happened:
          'Le prestataire a reçu l’argent, mais sa confirmation ne nous est pas parvenue : rien n’est encore crédité.',
        todo: 'Dans l’interface du prestataire, renvoyez le webhook de ce paiement. Il sera alors crédité tout seul : ne saisissez pas de recharge.',
      },
      mismatch: {
        title: 'Paiement non conforme',
        happened:
          'Le montant, la devise ou l’état chez le prestataire diffère de ce qui était demandé au parent. Rien n’a été crédité.',
        todo: 'Remboursez d’abord le paiement chez le prestataire, ou saisissez une recharge au comptoir du montant reçu. Marquez-le ensuite comme réglé : il sera clos définitivement, sans crédit.',
      },
      unknown_payment: {
        title: 'Paiement inconnu',
        happened:
          'Le prestataire signale un paiement absent de nos comptes, ce qui peut arriver après la restauration d’une sauvegarde.',
        todo: 'Retrouvez le payeur chez le prestataire avec cette référence. Remboursez-le ou saisissez une recharge au comptoir, puis marquez ce point comme réglé.',
      },
      dispute_open: {
        title: 'Paiement contesté',
        happened:
          'La banque du payeur conteste ce paiement. D’ici sa décision, aucun remboursement ni transfert ne peut sortir de ces comptes.',
        todo: 'Répondez au litige dans l’interface du prestataire. Ce point se ferme tout seul après la décision.',
      },
      dispute_review: {
        title: 'Litige à vérifier',
        happened: 'Un litige a expiré, ou a été gagné après avoir été perdu.',
        todo: 'Vérifiez chez le prestataire qui détient l’argent. Saisissez une recharge au comptoir s’il revient à l’élève, puis marquez ce point comme réglé.',
      },
      refund_unconfirmed: {
        title: 'Remboursement non confirmé',
        happened:
          'Le montant a quitté le solde, mais le prestataire n’a pas confirmé le remboursement.',
        todo: 'Vérifiez-le dans l’interface du prestataire, sans le renvoyer. S’il échoue, le solde est rétabli tout seul.',
      },
      shortfall: {
        title: 'Somme manquante',
        happened:
          'De l’argent devait être repris, mais cette part était déjà dépensée.',
        todo: 'Réclamez-la à la famille ou renoncez-y, puis marquez ce point comme réglé.',
      },
      archived_balance: {
        title: 'Solde d’un élève parti',
        happened: 'Il reste de l’argent sur le compte de cet élève archivé.',
        todo: 'Ouvrez sa fiche pour rembourser une recharge en ligne, rendre des espèces ou transférer la somme à un frère ou une sœur.',
      },
    },
  },
  inbox: {
    title: 'Messages',
    show: 'Messages à afficher',
    open: 'En attente',
    answered: 'Traités',
    none: 'Aucun message ici',
    noneHelp:
      'Les familles et le personnel écrivent à l’assistance depuis leur compte.',
    message: 'Message',
    gone: 'Ce message n’est plus dans cette liste',
    goneHelp: 'Un collègue y a peut-être répondu. Regardez dans Traités.',
    reply: 'Réponse',
    replyHint: 'Elle est envoyée par e-mail à {{email}}.',
    send: 'Envoyer la réponse',
    sent: 'Réponse envoyée',
  },
};

export const office = { en, fr };
