// Each line may import from the lines above it. Folders on one line belong together.
const layers = {
  'frontend/src': [
    'platform',
    'api',
    'theme',
    'i18n',
    'store sync',
    'components',
    'navigation',
    'features/shared',
    'features/measurements',
    'features/medication features/absence',
    'features/tasks',
    'features/notes',
    'features/calendar',
    'features/reminders',
    'features/circles',
    'features/pricing',
    'features/requests',
    'features/services',
    'features/coordinator',
    'features/permission',
    'features/inbox',
    'features/alarms',
    'features/summary',
    'features/relative',
    'features/my-day',
    'features/home',
    'features/profile',
    'features/auth',
  ],
  'backend/src': [
    'platform',
    'db',
    'access',
    'http',
    'health',
    'live',
    'work',
    'review',
    'circles',
    'pairing',
    'records',
    'inbox',
    'members',
    'auth',
    'me',
    'services',
    'requests',
    'upkeep',
    'operator',
    'demo',
    'cli',
  ],
};

function refusing(regex, message) {
  return {
    'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
  };
}

function rulesFor(root, lines) {
  return lines.slice(0, -1).map((line, index) => {
    const later = lines
      .slice(index + 1)
      .flatMap((each) => each.split(' '))
      .map((folder) => folder.replace('features/', '(features/)?'));
    return {
      files: line.split(' ').map((folder) => `${root}/${folder}/**`),
      rules: refusing(
        `^(\\.\\./)+(${later.join('|')})(/|$)`,
        'Imports run one way: see tooling/layers.mjs.',
      ),
    };
  });
}

export const oneWayImports = [
  ...Object.entries(layers).flatMap(([root, lines]) => rulesFor(root, lines)),
  {
    files: ['domain/src/**'],
    rules: refusing(
      '^(node:|react|expo|@nestjs|drizzle)|/(backend|frontend)/',
      'The domain has no I/O and no framework.',
    ),
  },
];
