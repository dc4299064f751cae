import {createServer, transformWithOxc} from 'vite';
import {DEMO_ACCOUNTS} from '../demo/accounts.mjs';
import {ApiClient} from '../stack/apiClient.mjs';
import {HOST} from '../stack/environment.mjs';

/** Libraries ship their browser variants as `.web.js`; the app has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

const libraryJsxPlugin = {
  name: 'library-jsx',
  enforce: 'pre',
  transform: (code, id) =>
    /node_modules\/react-native-toast-message\/.*\.js$/.test(id)
      ? transformWithOxc(code, id, {lang: 'jsx'})
      : null,
};

/** `POST /sign-in-codes/<account>` requests a code for a demo account and reads it from the inbox. */
function createTestLoginPlugin(apiUrl, inbox) {
  async function respondWithCode(email, response) {
    try {
      inbox.discardEmails(email);
      await new ApiClient(apiUrl).post('/auth/code', {email});
      response.end(await inbox.takeSignInCode(email));
    } catch (error) {
      response.writeHead(502).end(error.message);
    }
  }

  return {
    name: 'test-logins',
    configureServer({middlewares}) {
      for (const [key, {email}] of Object.entries(DEMO_ACCOUNTS)) {
        middlewares.use(`/sign-in-codes/${key}`, (_, response) => respondWithCode(email, response));
      }
    },
  };
}

export async function startPreview({port, apiUrl, inbox}) {
  const server = await createServer({
    configFile: false,
    root: 'dev/preview',
    logLevel: 'warn',
    plugins: [libraryJsxPlugin, createTestLoginPlugin(apiUrl, inbox)],
    define: {
      __DEV__: 'true',
      global: 'globalThis',
      'import.meta.env.API_URL': JSON.stringify(apiUrl),
    },
    resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
    optimizeDeps: {
      rolldownOptions: {resolve: {extensions: EXTENSIONS}, moduleTypes: {'.js': 'jsx'}},
    },
    server: {host: HOST, port, strictPort: true, forwardConsole: false},
  });
  return server.listen();
}
