export async function up({ table, index }) {
  await table('challenges', {
    id: 'id primary key',
    title: 'text not null',
    metric: 'text not null',
    materialCode: 'id references materials',
    goal: 'bigint not null',
    startsAt: 'bigint not null',
    endsAt: 'bigint not null',
  });
  await index('challenges', ['endsAt', 'id']);

  await table(
    'challengeEntries',
    {
      challengeId: 'id not null references challenges',
      userId: 'id not null references users',
      progress: 'bigint not null default 0',
      joinedAt: 'bigint not null',
      completedAt: 'bigint',
    },
    { primaryKey: ['challengeId', 'userId'] },
  );
  await index('challengeEntries', ['userId', 'completedAt', 'challengeId']);

  await table('posts', {
    id: 'id primary key',
    userId: 'id not null references users',
    text: 'text not null',
    photoId: 'id',
    impactSnapshot: 'text',
    likes: 'integer not null default 0',
    reported: 'integer not null default 0',
    createdAt: 'bigint not null',
  });
  await index('posts', ['createdAt', 'id']);
  await index('posts', ['userId', 'createdAt']);

  const reaction = {
    postId: 'id not null references posts on delete cascade',
    userId: 'id not null references users',
  };
  const oncePerUser = { primaryKey: ['postId', 'userId'] };
  await table('postLikes', reaction, oncePerUser);
  await index('postLikes', ['userId']);
  await table('postReports', { ...reaction, reason: 'text', createdAt: 'bigint not null' }, oncePerUser);
  await index('postReports', ['userId', 'createdAt']);
}
