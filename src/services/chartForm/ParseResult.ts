/** A parsed value, or the code of the message that explains why there is none. */
export type ParseResult<Value, ErrorCode extends string> =
    { value: Value; error?: undefined } | { value?: undefined; error: ErrorCode };
