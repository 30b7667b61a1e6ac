import type { Language } from './language';

type Entry = readonly [status: number, english: string, french: string];

/** Every refusal that the API or a form can give. `{name}` takes a parameter. */
// prettier-ignore
const catalogue = {
  invalid_request: [400, 'Invalid request: {cause}', 'Requête incorrecte : {cause}'],
  required: [400, 'Fill this in', 'Remplissez ce champ'],
  too_long: [400, 'This is too long', 'Ce texte est trop long'],
  control_characters: [400, 'Remove the invisible characters', 'Retirez les caractères invisibles'],
  email_invalid: [400, 'Enter an email address, like name@example.com', 'Saisissez une adresse e-mail, comme nom@exemple.fr'],
  password_weak: [400, 'Use at least 10 characters, including a letter and a digit', 'Utilisez au moins 10 caractères, dont une lettre et un chiffre'],
  consent_required: [400, 'Accept the privacy notice to continue', 'Acceptez la notice de confidentialité pour continuer'],
  code_format: [400, 'Enter the 6 digits from the email', 'Saisissez les 6 chiffres reçus par e-mail'],
  link_code_format: [400, 'A link code has 8 letters and digits', 'Un code de liaison compte 8 lettres et chiffres'],
  card_code_format: [400, 'A card code has up to 40 letters, digits or dashes', 'Un code de carte compte au plus 40 lettres, chiffres ou tirets'],
  date_invalid: [400, 'Give a date as YYYY-MM-DD', 'Indiquez une date au format AAAA-MM-JJ'],
  range_reversed: [400, 'The start date is after the end date', 'La date de début suit la date de fin'],
  range_too_large: [400, 'This period holds too much. Choose a shorter one', 'Cette période est trop chargée. Choisissez-en une plus courte'],
  cursor_invalid: [400, 'The cursor is not one that this list gave', 'Ce curseur ne vient pas de cette liste'],
  amount_format: [400, 'Enter an amount, like 12.50', 'Saisissez un montant, comme 12,50'],
  amount_decimals: [400, 'Use at most two decimals, and no thousands separator', 'Deux décimales au plus, sans séparateur de milliers'],
  amount_not_integer: [400, 'An amount is a whole number of minor units', 'Un montant est un nombre entier de centimes'],
  amount_not_positive: [400, 'The amount must be more than zero', 'Le montant doit être supérieur à zéro'],
  amount_negative: [400, 'The amount cannot be negative', 'Le montant ne peut pas être négatif'],
  amount_too_large: [400, 'The amount is too large', 'Le montant est trop élevé'],
  amount_over_limit: [400, 'The amount can be 300.00 at most', 'Le montant ne peut pas dépasser 300,00'],
  topup_range: [400, 'A top-up must be between 5.00 and 300.00', 'Une recharge doit être comprise entre 5,00 et 300,00'],
  topup_total: [400, 'One payment can be 300.00 at most in all', 'Un paiement ne peut pas dépasser 300,00 au total'],
  child_repeated: [400, 'A child appears twice', 'Un enfant figure deux fois'],
  different_schools: [400, 'The children must be at the same school', 'Les enfants doivent être dans la même école'],
  late_meal_date: [400, 'Choose a day within the last 14 days', 'Choisissez un jour parmi les 14 derniers'],
  idempotency_key_missing: [400, 'Send an Idempotency-Key header of up to 200 characters', 'Envoyez un en-tête Idempotency-Key de 200 caractères au plus'],
  link_invalid: [400, 'This link has expired or was already used. Ask for a new one', 'Ce lien a expiré ou a déjà servi. Demandez-en un nouveau'],
  import_no_header: [400, 'No header row with the students’ names was found. Name the columns Student ID, First name, Last name and Class', 'Aucune ligne d’en-tête avec les noms des élèves. Nommez les colonnes Identifiant, Prénom, Nom et Classe'],
  import_no_id_column: [400, 'The list needs a column with the school’s own id for each student, named Student ID', 'La liste doit avoir une colonne Identifiant, avec le numéro propre à chaque élève'],
  too_much_to_print: [400, 'Print 2,000 students at most at a time. Choose a class', 'Imprimez 2 000 élèves au plus à la fois. Choisissez une classe'],
  nothing_to_print: [404, 'There is no active student to print', 'Aucun élève actif à imprimer'],
  import_not_text: [400, 'This is not a text file. Save the list as CSV', 'Ce n’est pas un fichier texte. Enregistrez la liste au format CSV'],
  import_too_many_rows: [413, 'A list can have 10,000 rows at most', 'Une liste compte 10 000 lignes au plus'],

  unauthorized: [401, 'Sign in again', 'Reconnectez-vous'],
  wrong_credentials: [401, 'Wrong email or password', 'E-mail ou mot de passe incorrect'],
  wrong_code: [401, 'Wrong code. Check the latest email', 'Code incorrect. Vérifiez le dernier e-mail'],
  challenge_ended: [401, 'This code is no longer valid. Start again', 'Ce code n’est plus valable. Recommencez'],
  bad_signature: [401, 'The signature is missing or wrong', 'La signature est absente ou incorrecte'],
  insufficient_funds: [402, 'Insufficient funds', 'Solde insuffisant'],
  forbidden: [403, 'Your account cannot do this', 'Votre compte ne permet pas cette action'],
  wrong_password: [403, 'Wrong password', 'Mot de passe incorrect'],
  undo_needs_admin: [403, 'Only an admin can undo an entry from an earlier day', 'Seul un administrateur peut annuler une opération d’un autre jour'],
  transfer_needs_admin: [403, 'These children have different guardians. Ask the school to move the money', 'Ces enfants n’ont pas les mêmes responsables. Demandez le transfert à l’école'],
  not_found: [404, 'Not found', 'Introuvable'],
  link_code_unknown: [404, 'Unknown code. Check the letter from the school', 'Code inconnu. Vérifiez le courrier de l’école'],
  student_unknown: [404, 'No student has this code. Search by name', 'Aucun élève n’a ce code. Cherchez par nom'],

  link_code_used: [409, 'Code already used', 'Code déjà utilisé'],
  already_linked: [409, 'This child is already on your account', 'Cet enfant est déjà lié à votre compte'],
  too_many_guardians: [409, 'This child already has 4 guardians. Contact the school', 'Cet enfant a déjà 4 responsables. Contactez l’école'],
  already_served: [409, 'Already served at {time}', 'Déjà servi à {time}'],
  student_archived: [409, 'This student has left the school', 'Cet élève a quitté l’école'],
  student_active: [409, 'Archive the student first', 'Archivez d’abord l’élève'],
  student_has_balance: [409, 'Refund or move this student’s balance first', 'Remboursez ou transférez d’abord le solde de cet élève'],
  student_erased: [409, 'This student’s record was erased', 'La fiche de cet élève a été effacée'],
  student_has_account: [409, 'This student already has an account', 'Cet élève a déjà un compte'],
  email_taken: [409, 'This address already has an account. Use another', 'Cette adresse a déjà un compte. Utilisez-en une autre'],
  card_taken: [409, 'Another student has this card', 'Un autre élève a cette carte'],
  external_id_taken: [409, 'Another student has this id', 'Un autre élève a cet identifiant'],
  cannot_disable_self: [409, 'You cannot disable your own account', 'Vous ne pouvez pas désactiver votre propre compte'],
  already_undone: [409, 'This was already undone', 'Cette opération est déjà annulée'],
  not_undoable: [409, 'Only a meal or a counter top-up can be undone', 'Seuls un repas ou une recharge au comptoir peuvent être annulés'],
  already_answered: [409, 'This message was already answered', 'Ce message a déjà reçu une réponse'],
  online_topups_unavailable: [409, 'Online top-up is not available at this school', 'La recharge en ligne n’est pas disponible dans cette école'],
  dispute_open: [409, 'A payment for this child is disputed. Money cannot leave the account until that is settled', 'Un paiement pour cet enfant est contesté. Aucune somme ne peut sortir du compte d’ici là'],
  refund_too_large: [409, 'That is more than remains of this payment', 'C’est plus que ce qui reste de ce paiement'],
  refund_too_small: [409, 'Pay out amounts under 1.00 in cash', 'Remboursez en espèces les montants de moins de 1,00'],
  code_expired: [410, 'Code expired', 'Code expiré'],
  body_too_large: [413, 'The request is larger than the limit of {limit}', 'La requête dépasse la limite de {limit}'],
  unsupported_media_type: [415, 'This content type is not accepted here', 'Ce type de contenu n’est pas accepté ici'],
  idempotency_key_reused: [422, 'This Idempotency-Key was used with another request', 'Cette clé Idempotency-Key a servi à une autre requête'],
  locked: [423, 'Too many failed attempts. Sign-in is locked for 15 minutes', 'Trop d’échecs. La connexion est bloquée pendant 15 minutes'],
  rate_limited: [429, 'Too many attempts. Try again in {minutes} min', 'Trop de tentatives. Réessayez dans {minutes} min'],
  too_many_open_payments: [429, 'You have several payments open. Finish one, or wait until it expires', 'Vous avez plusieurs paiements en cours. Terminez-en un ou attendez qu’il expire'],
  payments_paused: [429, 'Several cards were declined. Payments are paused for 10 minutes', 'Plusieurs cartes ont été refusées. Les paiements sont suspendus 10 minutes'],

  internal: [500, 'Something went wrong on our side. Try again', 'Une erreur est survenue de notre côté. Réessayez'],
  unavailable: [503, 'The service is briefly unavailable. Try again', 'Le service est momentanément indisponible. Réessayez'],
  provider_unavailable: [503, 'The payment service is not answering. You have not been charged, and it is safe to try again', 'Le service de paiement ne répond pas. Rien n’a été débité, vous pouvez réessayer sans risque'],
} as const satisfies Record<string, Entry>;

export type ErrorCode = keyof typeof catalogue;
export type ErrorParams = Record<string, string | number>;

export function isErrorCode(text: unknown): text is ErrorCode {
  return typeof text === 'string' && Object.hasOwn(catalogue, text);
}

export function errorStatus(code: ErrorCode): number {
  return catalogue[code][0];
}

export function errorText(
  code: ErrorCode,
  language: Language,
  params: ErrorParams = {},
): string {
  const [, en, fr] = catalogue[code];
  return { en, fr }[language].replace(/\{(\w+)\}/g, (_, name: string) =>
    String(params[name]),
  );
}

/** Makes a zod rule fail with a catalogue code, which both sides can word. */
export function failsWith(code: ErrorCode): { error: ErrorCode } {
  return { error: code };
}
