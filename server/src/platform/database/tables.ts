import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

import type {
  FoldKind,
  Incident,
  ItemCard,
  LoanEventKind,
  LoanState,
  NotificationKind,
} from '@folds/contract';

/** Read as ISO text, written as a Date. */
type Timestamp = ColumnType<string, Date | string, Date | string>;
type GeneratedTimestamp = ColumnType<string, Date | string | undefined, Date | string>;
type CalendarDate = string;

/** The schema in `server/migrations`, as Kysely sees it. */
export interface Tables {
  users: {
    id: Generated<string>;
    displayName: string | null;
    avatarPath: string | null;
    timeZone: Generated<string>;
    createdAt: GeneratedTimestamp;
    deletedAt: Timestamp | null;
  };
  idempotencyKeys: {
    userId: Generated<string>;
    key: string;
    fingerprint: string;
    answer: string | null;
    createdAt: GeneratedTimestamp;
  };
  throttles: { key: string; attempts: number; resetsAt: Timestamp };

  signingKeys: { purpose: string; secret: string };
  credentials: {
    userId: string;
    username: string;
    passwordHash: string;
    passwordId: Generated<string>;
  };
  signInCodes: {
    codeHash: string;
    userId: string;
    passwordId: string;
    challenge: string;
    redirectUri: string;
    expiresAt: Timestamp;
  };
  passwordResets: { userId: string; tokenHash: string; expiresAt: Timestamp };
  sessions: {
    id: Generated<string>;
    userId: string;
    refreshHash: string;
    refreshTurn: Generated<number>;
    createdAt: GeneratedTimestamp;
    expiresAt: Timestamp;
  };

  diagnostics: {
    seq: GeneratedAlways<number>;
    at: GeneratedTimestamp;
    kind: 'crash' | 'timing';
    platform: string;
    appVersion: string;
    screen: string | null;
    errorType: string | null;
    timed: string | null;
    endpoint: string | null;
    durationMs: number | null;
  };

  media: {
    path: string;
    uploaderId: Generated<string>;
    bytes: number;
    attached: Generated<boolean>;
    checkAt: GeneratedTimestamp | null;
  };
  discardedMedia: { path: string; discardedAt: GeneratedTimestamp; removeAt: GeneratedTimestamp };
  sweepHolds: { id: string; expiresAt: Timestamp };

  notifications: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    userId: string;
    kind: NotificationKind;
    actorId: string | null;
    subject: string | null;
    loanId: string | null;
    incidentId: string | null;
    foldId: string | null;
    itemId: string | null;
    at: GeneratedTimestamp;
    readAt: Timestamp | null;
  };
  notificationPrefs: {
    userId: Generated<string>;
    requests: boolean;
    returns: boolean;
    incidents: boolean;
  };
  deviceTokens: {
    id: Generated<string>;
    userId: Generated<string>;
    sessionId: string;
    token: string;
    platform: 'ios' | 'android' | 'web';
    updatedAt: GeneratedTimestamp;
  };
  deliveries: { deviceId: string; notificationId: string; queuedAt: GeneratedTimestamp };

  folds: {
    id: Generated<string>;
    name: string;
    kind: FoldKind;
    adminId: Generated<string>;
    createdAt: GeneratedTimestamp;
  };
  memberships: {
    foldId: string;
    userId: string;
    joinedAt: GeneratedTimestamp;
    seq: GeneratedAlways<number>;
  };
  foldNamers: { userId: string; foldId: string };
  invites: {
    code: string;
    foldId: string;
    createdBy: Generated<string>;
    expiresAt: Timestamp;
    revoked: Generated<boolean>;
  };

  items: {
    id: Generated<string>;
    ownerId: Generated<string>;
    name: string;
    searchName: string;
    photoPath: string;
    careNote: string | null;
    archived: Generated<boolean>;
    dueDate: GeneratedAlways<CalendarDate | null>;
    createdAt: GeneratedTimestamp;
    updatedAt: GeneratedTimestamp;
  };
  itemVisibility: {
    itemId: string;
    foldId: string;
    ownerId: Generated<string>;
    hidden: Generated<boolean>;
    listedAt: GeneratedTimestamp;
  };
  foldCards: ItemCard & { foldId: string; listedAt: string };
  itemCards: ItemCard & {
    searchName: string;
    careNote: string | null;
    createdAt: string;
    updatedAt: string;
  };

  loans: {
    id: Generated<string>;
    itemId: string | null;
    ownerId: Generated<string>;
    borrowerId: Generated<string>;
    foldId: string;
    fromDate: CalendarDate;
    untilDate: CalendarDate;
    message: string | null;
    state: Generated<LoanState>;
    ownerConfirmed: Generated<boolean>;
    borrowerConfirmed: Generated<boolean>;
    extensionDate: CalendarDate | null;
    askedBackAt: Timestamp | null;
    wantedBack: Generated<boolean>;
    itemName: Generated<string>;
    itemPhotoPath: string | null;
    careNote: string | null;
    foldName: string | null;
    endsAt: GeneratedTimestamp;
    extensionEndsAt: Timestamp | null;
    remindAt: Timestamp | null;
    remindedOn: CalendarDate | null;
    overdueReminders: Generated<number>;
    isOpen: GeneratedAlways<boolean>;
    isActive: GeneratedAlways<boolean>;
    createdAt: GeneratedTimestamp;
    updatedAt: GeneratedTimestamp;
  };
  loanEvents: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    loanId: string;
    actorId: Generated<string | null>;
    kind: LoanEventKind;
    note: string | null;
    untilDate: CalendarDate | null;
    at: GeneratedTimestamp;
  };

  incidents: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    loanId: string;
    ownerId: Generated<string>;
    borrowerId: Generated<string>;
    openedBy: Generated<string>;
    type: Incident['type'];
    description: string;
    state: Generated<Incident['state']>;
    proposal: Incident['proposal'];
    proposedBy: Generated<string>;
    proposalVersion: Generated<number>;
    ownerAccepted: Generated<boolean>;
    borrowerAccepted: Generated<boolean>;
    closesAt: Timestamp | null;
    memberLeft: Generated<boolean>;
    createdAt: GeneratedTimestamp;
  };
  incidentPhotos: { incidentId: string; position: number; path: string };
  incidentComments: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    incidentId: string;
    authorId: Generated<string>;
    body: string;
    at: GeneratedTimestamp;
  };

  trips: {
    id: Generated<string>;
    userId: Generated<string>;
    name: string;
    startDate: CalendarDate;
    endDate: CalendarDate;
  };
  tripItems: {
    tripId: string;
    loanId: string;
    seq: GeneratedAlways<number>;
    packed: Generated<boolean>;
  };

  passOffers: {
    itemId: string;
    foldId: string;
    ownerId: Generated<string>;
  };
  passClaims: {
    itemId: string;
    foldId: string;
    claimantId: Generated<string>;
    chosen: Generated<boolean>;
    handedOver: Generated<boolean>;
    at: GeneratedTimestamp;
  };
}
