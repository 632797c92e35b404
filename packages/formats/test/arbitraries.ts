import fc from "fast-check";

const text = fc.string({ unit: "grapheme", maxLength: 12 });
const name = text.map(value => `N${value}`);
const texts = fc.array(text, { maxLength: 3 });
const smallInteger = fc.integer({ min: -1, max: 8 });
const flag = fc.boolean();

export const jsonValue = fc.jsonValue({ maxDepth: 2 }).map(v => JSON.parse(JSON.stringify(v)));

const unknownFields = fc.dictionary(
  fc.constantFrom("vendor", "x_future", "__proto__", "constructor"),
  jsonValue,
  { maxKeys: 2 }
);

/** An object with unknown keys, whose `looseFields` may be absent, null or of any other type. */
function createLooseRecord(fixedFields, looseFields) {
  const loosened = Object.entries(looseFields).map(([key, arbitrary]) => [
    key,
    fc.oneof({ arbitrary, weight: 6 }, fc.constant(null), jsonValue)
  ]);
  const known = fc.record(
    { ...fixedFields, ...Object.fromEntries(loosened) },
    { requiredKeys: Object.keys(fixedFields) }
  );
  return fc.tuple(known, unknownFields).map(([fields, unknown]) => ({ ...unknown, ...fields }));
}

const script = createLooseRecord(
  { scriptName: name, findRegex: text },
  {
    replaceString: text,
    trimStrings: texts,
    placement: fc.array(smallInteger, { maxLength: 3 }),
    markdownOnly: flag,
    promptOnly: flag,
    substituteRegex: smallInteger,
    minDepth: smallInteger
  }
);

const embeddedEntry = createLooseRecord(
  {
    keys: fc.oneof(texts, text),
    extensions: createLooseRecord({}, { depth: smallInteger, position: smallInteger, group: text })
  },
  {
    content: text,
    comment: text,
    name: text,
    enabled: flag,
    position: fc.constantFrom("before_char", "after_char")
  }
);

const standaloneEntry = createLooseRecord(
  { key: fc.oneof(texts, text) },
  {
    content: text,
    comment: text,
    keysecondary: texts,
    disable: flag,
    order: smallInteger,
    position: smallInteger,
    caseSensitive: flag,
    matchScenario: flag,
    displayIndex: smallInteger
  }
);

const card = createLooseRecord(
  {
    spec: fc.constantFrom("chara_card_v2", "chara_card_v3"),
    data: createLooseRecord(
      {
        name,
        extensions: createLooseRecord(
          { regex_scripts: fc.array(script, { maxLength: 2 }) },
          { depth_prompt: createLooseRecord({}, { prompt: text, depth: smallInteger }) }
        )
      },
      {
        description: text,
        first_mes: text,
        tags: texts,
        alternate_greetings: texts,
        character_book: createLooseRecord(
          { entries: fc.array(embeddedEntry, { maxLength: 3 }) },
          { name: text, scan_depth: smallInteger }
        )
      }
    )
  },
  { description: text, tags: texts, creatorcomment: text }
);

const lorebook = createLooseRecord(
  {
    entries: fc
      .array(standaloneEntry, { maxLength: 4 })
      .map(entries => Object.fromEntries(entries.map((entry, uid) => [uid, { ...entry, uid }])))
  },
  { name: text, token_budget: smallInteger }
);

const identifier = fc.constantFrom("main", "jailbreak", "chatHistory", "style", "__proto__");
const prompt = createLooseRecord(
  { identifier },
  { name: text, content: text, role: text, injection_position: smallInteger, marker: flag }
);
const order = fc.array(createLooseRecord({ identifier }, { enabled: flag }), { minLength: 1 });

const preset = createLooseRecord(
  {
    prompts: fc.array(prompt, { maxLength: 5 }),
    prompt_order: fc.tuple(fc.record({ character_id: fc.constant(100001), order }))
  },
  {
    temperature: smallInteger,
    openai_max_tokens: fc.integer(),
    wi_format: text,
    names_behavior: smallInteger,
    main_prompt: text
  }
);

const avatarFileName = fc.constantFrom("a.png", "b.png", "__proto__");
const personaBackup = createLooseRecord(
  {
    personas: fc.dictionary(avatarFileName, name, { minKeys: 1 }),
    persona_descriptions: fc.dictionary(
      avatarFileName,
      createLooseRecord({}, { description: text, position: smallInteger, role: smallInteger })
    )
  },
  { default_persona: avatarFileName }
);

const quickReplySet = createLooseRecord(
  {
    version: fc.constant(2),
    name,
    qrList: fc.array(createLooseRecord({}, { label: text, message: text, isHidden: flag }))
  },
  { disableSend: flag }
);

const extra = createLooseRecord(
  {},
  { reasoning: text, memory: text, display_text: text, type: fc.constant("narrator") }
);
const message = createLooseRecord(
  { mes: fc.oneof(text, fc.record({ message: text })) },
  {
    name: text,
    is_user: flag,
    is_system: flag,
    send_date: fc.nat(),
    extra,
    swipes: texts,
    swipe_id: smallInteger,
    swipe_info: fc.array(createLooseRecord({}, { extra }), { maxLength: 3 })
  }
);
const header = createLooseRecord(
  { user_name: text },
  {
    chat_metadata: createLooseRecord(
      {},
      { note_prompt: text, note_position: smallInteger, variables: unknownFields, world_info: text }
    )
  }
);

/** The JSON value of a file of each kind; for a chat, the array of its lines. */
export const SOURCE_ARBITRARIES = {
  character: card,
  lorebook,
  preset,
  persona: personaBackup,
  quickReply: quickReplySet,
  regex: fc.array(script, { minLength: 2, maxLength: 3 }),
  chat: fc.tuple(header, fc.array(message, { maxLength: 4 })).map(lines => lines.flat())
};
