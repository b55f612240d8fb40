import {discardCopy} from './device';

const mockDeleted: string[] = [];
jest.mock('expo-file-system', () => ({
  Paths: {cache: {uri: 'file:///data/user/0/com.example.crew/cache/'}},
  File: function (uri: string) {
    return {delete: () => mockDeleted.push(uri)};
  },
}));

test('the picker’s copy is deleted on either OS, and a gallery’s original never is', () => {
  const copies = [
    'file:///data/user/0/com.example.crew/cache/rn_image_picker_lib_temp_1.jpg',
    'file:///var/mobile/Containers/Data/Application/5C1E/tmp/1.jpg',
  ];
  for (const uri of [...copies, 'content://media/external/images/media/7']) discardCopy(uri);
  expect(mockDeleted).toEqual(copies);
});
