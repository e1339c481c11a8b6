export { getSignInCode, startSmtpInbox } from '../smtp-inbox';
export { createApiCaller } from './api-caller';
export { startTestServer, type TestServer } from './test-server';
export { addMember, createTeam, createUniqueEmail, type TestMember, type TestUser } from './test-users';
export { buildJpeg, insertSopEvents, TEST_SOP_ID, uploadMedia } from './stored-sops';
export { createTestDatabaseUrl, dropDatabase, prepareDatabase } from '../local-database';
