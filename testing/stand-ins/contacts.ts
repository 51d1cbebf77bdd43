import { ask, reportOf, undecidedPermission } from "./permission";

/** `people` are as `Contact.getAllDetails` gives them: `{ id, fullName, phones: [{ number }], emails: [{ address }] }`. */
export const addressBook = {
  permission: undecidedPermission(),
  accessPrivileges: "all",
  people: [],
  reset: () => Object.assign(addressBook, { permission: undecidedPermission(), accessPrivileges: "all", people: [] }),
};

export const { ContactField, ContactsSortOrder } = {
  ...jest.requireActual("@/node_modules/expo-contacts/src/types/Contact.types"),
  ...jest.requireActual("@/node_modules/expo-contacts/src/types/Contact.props"),
};

const withAccess = (report) => ({
  ...report,
  accessPrivileges: report.granted ? addressBook.accessPrivileges : "none",
});

export const getPermissionsAsync = async () => withAccess(reportOf(addressBook.permission));
export const requestPermissionsAsync = async () => withAccess(ask(addressBook.permission));

function readablePeople() {
  if (addressBook.permission.status !== "granted") throw new Error("Missing permission to read contacts.");
  return addressBook.people;
}

export const Contact = {
  getCount: async () => readablePeople().length,
  getAllDetails: async (fields, { offset = 0, limit = Infinity } = {}) =>
    readablePeople()
      .slice(offset, offset + limit)
      .map((person) => Object.fromEntries(["id", ...fields].map((field) => [field, person[field]]))),
};
