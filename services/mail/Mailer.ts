// TODO: implement.
export type Mailer = object;
