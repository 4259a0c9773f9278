type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

interface LocalizedMessages<Messages> {
  es: Messages;
  en: NoInfer<Translation<Messages>>;
}

/** Spanish defines the keys, so a missing or extra English key is a type error. */
export function defineMessages<const Messages>(
  messages: LocalizedMessages<Messages>,
): LocalizedMessages<Messages> {
  return messages;
}
