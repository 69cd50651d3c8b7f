/* On a phone, an input of several lines grows with its text. */
textarea {
  field-sizing: content;
}
