import type { MailFailure, User } from '@tenon/domain';

export type Block =
  | { type: 'paragraph' | 'heading' | 'code'; text: string }
  | { type: 'list'; items: string[] }
  | { type: 'button'; text: string; url: string };

/** What a mail says, in plain text. Laying it out and escaping it is the delivery's job. */
export interface Letter {
  subject: string;
  title: string;
  blocks: Block[];
  /** Why the reader gets it. */
  footer: string;
}

/** A way to get a letter to a person. It rejects with a `DeliveryError`. */
export interface Delivery {
  send(recipient: User, letter: Letter): Promise<void>;
}

export class DeliveryError extends Error {
  constructor(
    message: string,
    readonly failure: MailFailure,
    /** Trying again would not help. */
    readonly permanent: boolean,
  ) {
    super(message);
  }
}
