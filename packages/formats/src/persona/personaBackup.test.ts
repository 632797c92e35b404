import { createPersonaDraft, exportPersonaBackup } from "..";
import { importJson } from "../../test/roundTrip";

const importPersona = fileName =>
  importJson({ personas: { [fileName]: "Tamsin" }, persona_descriptions: {} }).personas[0];

test("gives personas with the same avatar file name separate keys", () => {
  const personas = [importPersona("Tamsin.png"), createPersonaDraft({ name: "tamsin" })];
  const { text, avatarFileNames } = exportPersonaBackup(personas, 1);
  expect(avatarFileNames).toEqual(["Tamsin.png", "tamsin-2.png"]);
  expect(JSON.parse(text).default_persona).toBe("tamsin-2.png");
});

test("never returns a path as an avatar file name", () => {
  const { avatarFileNames } = exportPersonaBackup([importPersona("../../a.png")], null);
  expect(avatarFileNames).toEqual(["a.png"]);
});

test.each(["__proto__", "constructor"])("treats the key %s as a file name", key => {
  const { text } = exportPersonaBackup([importPersona(key)], null);
  expect(Object.entries(JSON.parse(text).personas)).toEqual([[key, "Tamsin"]]);
});
