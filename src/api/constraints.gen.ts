// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export const constraints = {
  "DisplayName": {
    "maxLength": 40
  },
  "ListName": {
    "maxLength": 80
  },
  "Mood": {
    "maxLength": 40
  },
  "Message": {
    "maxLength": 1000
  },
  "ItemTitle": {
    "maxLength": 200
  },
  "Note": {
    "maxLength": 300
  },
  "Quantity": {
    "minimum": 1,
    "maximum": 99
  },
  "LinkText": {
    "maxLength": 4096
  },
  "TimeZone": {
    "maxLength": 64
  },
  "Language": {
    "enum": [
      "en",
      "de"
    ]
  },
  "Role": {
    "enum": [
      "owner",
      "cohost",
      "guest"
    ]
  },
  "Occasion": {
    "enum": [
      "birthday",
      "child_birthday",
      "wedding",
      "engagement",
      "baby_shower",
      "christmas",
      "housewarming",
      "school_start",
      "confirmation",
      "communion",
      "youth_ceremony",
      "anniversary",
      "myself"
    ]
  },
  "ReminderKind": {
    "enum": [
      "d14",
      "d3",
      "reveal"
    ]
  },
  "NoticeKind": {
    "enum": [
      "item_deleted",
      "item_archived",
      "title_changed",
      "link_changed",
      "note_changed",
      "quantity_reduced"
    ]
  },
  "LiveEventType": {
    "enum": [
      "list_changed",
      "reservations_changed",
      "access_lost",
      "reminder_due"
    ]
  },
  "ErrorCode": {
    "enum": [
      "invalid_request",
      "unauthorized",
      "forbidden",
      "not_found",
      "id_conflict",
      "body_too_large",
      "rate_limited",
      "internal_error",
      "service_unavailable",
      "invalid_email",
      "code_requested_too_soon",
      "too_many_codes",
      "code_incorrect",
      "code_expired",
      "too_many_attempts",
      "mail_unavailable",
      "oauth_cancelled",
      "oauth_failed",
      "link_invalid",
      "invite_expired",
      "invite_used",
      "item_taken",
      "item_reserved",
      "not_revealed",
      "list_limit_reached",
      "item_limit_reached",
      "guest_item_limit_reached",
      "member_limit_reached",
      "not_web_link",
      "image_not_found",
      "image_unsupported",
      "image_too_large",
      "storage_full"
    ]
  }
} as const;
